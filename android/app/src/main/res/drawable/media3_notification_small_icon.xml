<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="54dp" android:height="54dp" android:viewportWidth="54" android:viewportHeight="54">
    <group android:translateX="-27" android:translateY="-27">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M30,44C39,43 46,46 52,52V77C46,72 39,69.5 30,70Z M34.5,51c4.6,0.2 9,1.9 13,4.8v3.2c-4,-2.9 -8.4,-4.8 -13,-5z M34.5,58.5c4.6,0.2 9,1.9 13,4.8v3.2c-4,-2.9 -8.4,-4.8 -13,-5z M55,77V55C55,41 63,33 78,32V51C78,65 70,71 55,77Z M59.6,51h3v11h-3z M65,42h3v22h-3z M70.4,43h3v12h-3z" />
    </group>
</vector>

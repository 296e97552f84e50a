<resources>
    <color name="background">#f7f7f4</color>
    <color name="accent">#8f4700</color>
    <color name="icon_background">#120a06</color>
</resources>

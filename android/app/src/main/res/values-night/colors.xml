<resources>
    <color name="background">#171411</color>
    <color name="accent">#ffab2e</color>
</resources>

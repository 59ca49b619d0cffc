<resources>
    <color name="brand">#FF9A5C</color>
    <color name="launch_background">#09111B</color>
</resources>

<resources>
    <color name="primary">#4ADE80</color>
    <color name="splash_background">#0B1220</color>
</resources>

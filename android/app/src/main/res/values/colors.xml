<resources>
    <color name="primary">#12773A</color>
    <color name="splash_background">#F5F7FA</color>
</resources>

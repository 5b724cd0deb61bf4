<resources>
    <color name="brand">#0a7f57</color>
    <color name="background">#eef2f0</color>
    <color name="primary">#0a7f57</color>
</resources>

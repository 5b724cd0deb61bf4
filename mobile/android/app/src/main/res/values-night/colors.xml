<resources>
    <color name="background">#14171a</color>
    <color name="primary">#44c391</color>
</resources>

<resources>
    <color name="brand">#14513C</color>
    <color name="ground">#F6F2E9</color>
</resources>

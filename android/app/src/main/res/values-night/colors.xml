<resources>
    <color name="brand">#86D3AE</color>
    <color name="ground">#131714</color>
</resources>

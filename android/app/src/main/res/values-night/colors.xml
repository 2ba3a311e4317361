<resources>
    <color name="ground">#131714</color>
    <color name="violet">#A5A1F7</color>
</resources>

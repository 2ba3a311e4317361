<resources>
    <color name="ground">#F3F5F1</color>
    <color name="violet">#5B55D6</color>
    <color name="launcher_background">#151A16</color>
</resources>

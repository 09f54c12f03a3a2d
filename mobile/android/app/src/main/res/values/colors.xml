<resources>
    <color name="bootsplash_background">#0F766E</color>
    <color name="launcher_background">#0F766E</color>
    <color name="page">#F6F9FA</color>
    <color name="primary">#0F766E</color>
</resources>

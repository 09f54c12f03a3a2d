<resources>
    <color name="page">#071316</color>
    <color name="primary">#1FC7C0</color>
</resources>

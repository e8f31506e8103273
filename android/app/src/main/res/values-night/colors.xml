<resources>
    <color name="page">#0B1220</color>
</resources>

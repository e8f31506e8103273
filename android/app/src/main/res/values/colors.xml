<resources>
    <color name="page">#F3F4F6</color>
    <color name="primary">#2563EB</color>
</resources>

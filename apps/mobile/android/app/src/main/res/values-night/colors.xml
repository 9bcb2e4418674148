<!-- Made by `npm run icons`. -->
<resources>
    <color name="page">#0E1621</color>
    <color name="button">#6DB6F7</color>
</resources>

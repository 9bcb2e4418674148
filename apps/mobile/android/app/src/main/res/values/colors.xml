<!-- Made by `npm run icons`. -->
<resources>
    <color name="page">#F7FBFF</color>
    <color name="button">#1677D2</color>
</resources>

<!-- The dark colors of the same names in src/theme/colors.js. -->
<resources>
    <color name="header">#14232F</color>
    <color name="primary">#A9CDEE</color>
</resources>

<resources>
  <color name="surface">#14110E</color>
  <color name="accent">#E3A94B</color>
</resources>

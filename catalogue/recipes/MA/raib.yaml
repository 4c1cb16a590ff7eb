title: {fr: Raïb, en: Raib}
aliases: [rayeb, raïb de mahlaba]
summary:
  fr: Lait pris, sucré et parfumé à la fleur d’oranger, vendu au verre dès le matin dans les laiteries.
  en: Sweet set milk scented with orange blossom, sold by the glass from early morning in dairy shops.
type: dessert
servings: 6
minutes: 5
advance:
  hours: 10
  fr: Portez le lait à frémissement avec le sucre et le lait en poudre, laissez redescendre à 45 °C et fouettez-y le yaourt. Versez en verres, gardez 6 h au chaud sous une couverture, puis 4 h au réfrigérateur.
  en: Bring the milk to a simmer with the sugar and milk powder, cool to 45 °C and whisk in the yoghurt. Pour into glasses, keep warm under a blanket for 6 h, then refrigerate for 4 h.
art: {vessel: glass, plating: pool, sauce: creamy white, toppings: []}
ingredients:
  - 1 l milk | entier | whole
  - 70 g sugar
  - 2 tbsp milk_powder
  - 120 g yoghurt
  - 1 tbsp orange_blossom_water
steps:
  - fr: "Inclinez un verre : le raïb doit trembler sans couler et sentir le frais."
    en: Tilt a glass; the raib should wobble without running and smell fresh.
  - fr: Épongez délicatement le liquide remonté en surface.
    en: Gently blot any liquid that has risen to the top.
  - fr: Aspergez de fleur d’oranger et servez très froid, à la petite cuillère.
    en: Sprinkle with the orange blossom water and serve very cold, with small spoons.

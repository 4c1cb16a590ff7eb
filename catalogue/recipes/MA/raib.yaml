title: {fr: Raïb, en: Raib}
aliases: [rayeb, raïb de mahlaba, رايب]
summary:
  fr: Lait pris, sucré et parfumé à la fleur d’oranger, vendu au verre dès le matin dans les laiteries.
  en: Sweet set milk scented with orange blossom, sold by the glass from early morning in dairy shops.
type: dessert
servings: 6
minutes: 5
frequency: everyday
occasions: [suhoor]
keeps: 3
advance:
  hours: 10
  fr: Fouettez le sucre, le lait en poudre et le yaourt dans le lait tiède, à 45 °C. Versez en verres et laissez fermenter 6 h au chaud sous une couverture, puis gardez 4 h au réfrigérateur.
  en: Whisk the sugar, milk powder and yoghurt into the lukewarm milk, at 45 °C. Pour into glasses and leave to ferment somewhere warm under a blanket for 6 h, then refrigerate for 4 h.
art: {vessel: glass, plating: pool, sauce: creamy white, toppings: []}
ingredients:
  - 1 l milk | entier UHT, tout juste ouvert | whole UHT, freshly opened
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

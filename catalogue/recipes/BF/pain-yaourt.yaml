title: {fr: Pain au yaourt, en: Bread with sweet yoghurt}
summary:
  fr: Yaourt vanillé bien froid et baguette croustillante, le petit-déjeuner des laiteries de quartier.
  en: Cold vanilla yoghurt and crusty baguette, breakfast at neighbourhood dairy bars.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
advance:
  hours: 12
  fr: Fouettez le lait en poudre et le yaourt dans l’eau bouillie puis refroidie à 43 °C. Gardez 8 h au chaud, puis 4 h au réfrigérateur.
  en: Whisk the milk powder and yoghurt into the water, boiled then cooled to 43 °C. Keep warm for 8 h, then refrigerate for 4 h.
art: {vessel: clay, plating: beside, base: baguette, sauce: creamy white}
ingredients:
  - 110 g milk_powder
  - 60 g yoghurt
  - 600 ml water
  - 30 g sugar
  - 1 sachet vanilla_sugar
  - 1 baguette
steps:
  - fr: Vérifiez que le yaourt a pris et sent le frais, puis lissez-le avec le sucre et le sucre vanillé.
    en: Check that the yoghurt has set and smells clean, then beat it smooth with the sugar and vanilla sugar.
  - fr: Coupez la baguette en tronçons et ouvrez-les sans séparer les moitiés.
    en: Cut the baguette into lengths and open them without parting the halves.
  - fr: Garnissez de yaourt au dernier moment et servez le surplus dans des verres.
    en: Fill with yoghurt at the last moment and serve what is left in glasses.

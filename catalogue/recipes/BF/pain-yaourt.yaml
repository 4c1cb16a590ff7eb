title: {fr: Pain au yaourt, en: Bread with sweet yoghurt}
summary:
  fr: Yaourt vanillé bien froid et baguette croustillante, le petit-déjeuner des laiteries de quartier.
  en: Cold vanilla yoghurt and crusty baguette, breakfast at neighbourhood dairy bars.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 10
frequency: everyday
keeps: 0
art: {vessel: clay, plating: beside, base: baguette, sauce: creamy white}
ingredients:
  - 600 g yoghurt | nature, bien froid | plain, well chilled
  - 30 g sugar
  - 1 sachet vanilla_sugar
  - 1 baguette
steps:
  - fr: Lissez le yaourt au fouet avec le sucre et le sucre vanillé.
    en: Whisk the yoghurt smooth with the sugar and vanilla sugar.
  - fr: Coupez la baguette en tronçons et ouvrez-les sans séparer les moitiés.
    en: Cut the baguette into lengths and open them without parting the halves.
  - fr: Garnissez de yaourt au dernier moment et servez le surplus dans des verres.
    en: Fill with yoghurt at the last moment and serve what is left in glasses.

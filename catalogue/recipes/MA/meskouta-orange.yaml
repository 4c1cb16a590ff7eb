title: {fr: Meskouta à l’orange, en: Orange meskouta}
aliases: [meskouta, kika, مسكوتة]
summary:
  fr: Le gâteau en couronne des goûters, dont les dernières tranches font le petit-déjeuner du lendemain.
  en: The teatime ring cake, whose last slices make the next day’s breakfast.
type: snack
meals: [breakfast]
servings: 8
minutes: 60
frequency: everyday
keeps: 4
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: pool, base: cake gold, toppings: [orange]}
ingredients:
  - 3 egg
  - 170 g sugar
  - 100 ml vegetable_oil
  - 2 orange
  - 280 g wheat_flour
  - 1.5 sachet baking_powder
  - 1 pinch salt
steps:
  - fr: Chauffez le four à 180 °C et graissez un moule à cheminée d’un peu de l’huile. Zestez et pressez les oranges.
    en: Heat the oven to 180 °C and grease a ring tin with a little of the oil. Zest and squeeze the oranges.
  - fr: Fouettez les œufs, le sucre et le sel 4 min, puis ajoutez l’huile, le zeste et le jus.
    en: Whisk the eggs, sugar and salt for 4 min, then add the oil, zest and juice.
  - fr: Incorporez la farine et la levure chimique, versez dans le moule et cuisez 35 min, jusqu’à ce qu’une lame ressorte sèche.
    en: Fold in the flour and baking powder, pour into the tin and bake for 35 min, until a blade comes out dry.
  - fr: Patientez 10 min avant de démouler.
    en: Wait 10 min before turning out.

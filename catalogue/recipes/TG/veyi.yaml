title: {fr: Véyi, en: Véyi}
aliases: [haricot gari]
summary:
  fr: Haricots blancs crémeux, huile de coco à l’ail et gari, le déjeuner des apprentis de Lomé.
  en: Creamy white beans, garlicky coconut oil and gari, the lunch of Lomé’s apprentices.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: everyday
keeps: 3
freezes: true
goes_with: [cm-plantains-frits]
same_as: bj-abobo
advance:
  hours: 6
  fr: Triez le niébé et couvrez-le d’eau pour qu’il double de volume.
  en: Pick over the beans and cover with water so that they double in size.
art: {vessel: enamel, plating: pool, base: beans cream, toppings: [onion caramel], finish: spice}
ingredients:
  - 300 g black_eyed_peas | blancs | white
  - 1 l water
  - 1 pinch potash
  - 4 tbsp coconut_oil
  - 4 shallot | émincées | sliced
  - 3 clove garlic | émincées | sliced
  - 120 g gari
  - salt
steps:
  - fr: Égouttez le niébé, faites-le bouillir à plein feu 10 min dans l’eau avec la potasse et écumez.
    en: Drain the beans, boil on full heat in the water with the potash for 10 min and skim.
  - fr: Laissez mijoter 35 min, salez et battez un peu pour rendre le jus épais.
    en: Simmer for 35 min, season and beat a little to make the liquid thick.
  - fr: Faites dorer les échalotes et l’ail 6 min dans l’huile de coco.
    en: Fry the shallots and garlic in the coconut oil for 6 min, until golden.
  - fr: Mouillez le gari de cette huile et répandez-le sur les haricots.
    en: Moisten the gari with this oil and scatter it over the beans.

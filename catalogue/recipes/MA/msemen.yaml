title: {fr: Msemen, en: Msemen}
aliases: [msemmen, rghaif, مسمن, رغايف]
summary:
  fr: Crêpe carrée feuilletée, mangée chaude avec du miel au petit-déjeuner comme au goûter.
  en: A flaky square pancake, eaten hot with honey at breakfast and teatime alike.
type: snack
meals: [breakfast]
servings: 6
minutes: 90
frequency: everyday
occasions: [iftar, suhoor, eid_fitr]
keeps: 2
freezes: true
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: pile, toppings: [pancake gold], finish: syrup}
ingredients:
  - 300 g wheat_flour
  - 180 g fine_semolina
  - 0.5 tsp dried_yeast
  - 1 tsp salt
  - 280 ml water | tiède | warm
  - 4 tbsp vegetable_oil
  - 40 g butter | fondu | melted
  - 4 tbsp honey
steps:
  - fr: Gardez une poignée de semoule. Pétrissez le reste 12 min avec la farine, la levure, le sel et l’eau, jusqu’à obtenir une pâte très élastique.
    en: Keep back a handful of semolina. Knead the rest for 12 min with the flour, yeast, salt and water, until very elastic.
  - fr: Divisez en boules grosses comme des abricots, enduisez-les d’huile et laissez-les se détendre 20 min.
    en: Divide into apricot-sized balls, coat with oil and let them relax for 20 min.
  - fr: Sur un plan huilé, étirez chacune en voile. Aspergez de beurre et de semoule, pliez en trois, puis encore en trois pour former un carré.
    en: On an oiled surface, stretch each one paper thin. Sprinkle with butter and semolina, fold in three, then in three again to make a square.
  - fr: En commençant par les premiers pliés, aplatissez les carrés au double de leur taille et cuisez-les 4 min à la poêle, à feu moyen, en les retournant souvent, jusqu’à ce qu’ils soient dorés.
    en: Starting with the first folded, pat the squares out to twice their size and cook in a frying pan for 4 min over medium heat, turning often, until golden.
  - fr: Froissez-les entre les mains pour ouvrir les feuillets et nappez de miel.
    en: Scrunch them between your hands to open the layers and drizzle with the honey.

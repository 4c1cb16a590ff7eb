title: {fr: Chtitha batata, en: Chtitha batata}
aliases: [batata bel dersa, شطيطحة بطاطا]
summary:
  fr: Pommes de terre en sauce rouge aillée où l’on poche des œufs, le dîner des fins de mois.
  en: Potatoes in a garlicky red sauce with eggs poached in it, the end-of-the-month supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 1
art: {vessel: pot, plating: pool, sauce: smooth red, toppings: [potato, poached_egg]}
ingredients:
  - 1 kg potato | en rondelles de 1 cm | in 1 cm slices
  - 5 clove garlic | pilées | crushed
  - 1 tbsp paprika
  - 1 tsp cumin
  - 1 tsp harissa optional
  - 1 tbsp tomato_paste
  - 3 tbsp vegetable_oil
  - 500 ml water | bouillante | boiling
  - 4 egg
  - salt
steps:
  - fr: Dans une sauteuse, chauffez 2 min l’huile avec l’ail, le paprika, le cumin, la harissa et le concentré de tomate.
    en: In a wide pan, heat the oil for 2 min with the garlic, paprika, cumin, harissa and tomato purée.
  - fr: Roulez-y les pommes de terre, salez et versez l’eau. Couvrez et faites bouillir 15 min, jusqu’à ce qu’un couteau les traverse.
    en: Roll the potatoes in it, season and pour in the water. Cover and boil for 15 min, until a knife slides through.
  - fr: Cassez les œufs entre les rondelles, couvrez de nouveau et laissez cuire 4 min à feu doux pour faire prendre les blancs.
    en: Crack the eggs between the slices, cover again and cook over low heat for 4 min to set the whites.
  - fr: Servez à la louche, avec beaucoup de sauce pour y écraser les pommes de terre.
    en: Ladle out with plenty of sauce to crush the potatoes into.

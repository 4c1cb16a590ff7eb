title: {fr: Githeri, en: Githeri}
aliases: [nyoyo]
summary:
  fr: Maïs et haricots bouillis ensemble puis revenus à la tomate, le déjeuner des fermes et des écoles.
  en: Maize and beans boiled together, then fried with tomato, the lunch of farms and schools.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 150
frequency: everyday
keeps: 3
freezes: true
goes_with: [ke-kachumbari]
advance:
  hours: 12
  fr: Laissez gonfler le maïs sec et les haricots rouges dans beaucoup d’eau.
  en: Leave the dried maize and kidney beans to swell in plenty of water.
art: {vessel: enamel, plating: pool, sauce: beans rust, toppings: [chickpeas cream, carrot], finish: herbs}
ingredients:
  - 200 g dried_maize
  - 200 g kidney_beans
  - 1 onion | haché | chopped
  - 2 tbsp vegetable_oil
  - 3 tomato | hachées | chopped
  - 2 carrot | en dés | diced
  - 1 tsp curry_powder
  - 3 tbsp fresh_coriander
  - salt
steps:
  - fr: Changez l’eau du maïs et des haricots, faites-les bouillir à feu vif 10 min, puis doucement 1 h 45, jusqu’à ce que les grains soient tendres.
    en: Put the maize and beans in fresh water, boil hard for 10 min, then gently for 1 h 45, until the kernels are tender.
  - fr: Faites frire l’oignon dans l’huile 4 min, puis les tomates, les carottes et le curry 6 min.
    en: Fry the onion in the oil for 4 min, then the tomatoes, carrots and curry powder for 6 min.
  - fr: Versez-y le maïs et les haricots avec un peu de leur jus, salez et laissez mijoter 15 min. Parsemez de coriandre et mangez à la cuillère.
    en: Tip in the maize and beans with a little of their liquid, season and simmer for 15 min. Scatter with the coriander and eat with a spoon.

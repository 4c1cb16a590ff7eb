title: {fr: Hassa, en: Hassa}
aliases: [hasa, hsa]
summary:
  fr: Soupe rouge liée à la farine, au carvi et au basilic, servie aux jeunes mères et les matins d’hiver.
  en: A red flour-thickened soup with caraway and basil, served to new mothers and on winter mornings.
type: soup
meals: [breakfast]
servings: 4
minutes: 30
art: {vessel: clay, plating: pool, sauce: creamy rust, toppings: [bread_slice], finish: herbs}
ingredients:
  - 70 g wheat_flour
  - 1 onion | râpé | grated
  - 2 tbsp tomato_paste
  - 3 clove garlic | écrasé | crushed
  - 1 tsp caraway | moulu | ground
  - 0.5 tsp fenugreek | moulu | ground
  - 4 sprig basil | ciselé | shredded
  - 3 tbsp olive_oil
  - 1.2 l water
  - 200 g round_bread
  - salt
steps:
  - fr: Faites blondir l’oignon 5 min dans l’huile avec le fenugrec. Ajoutez le concentré de tomate, du sel et les trois quarts de l’eau, et laissez bouillir 8 min.
    en: Cook the onion in the oil with the fenugreek for 5 min. Add the tomato paste, salt and three quarters of the water, and boil for 8 min.
  - fr: Lissez la farine dans le reste d’eau froide, incorporez-la et remuez 10 min, jusqu’à ce que la soupe brille.
    en: Smooth the flour into the remaining cold water, pour it in and stir for 10 min, until the soup shines.
  - fr: Ajoutez ail, carvi et basilic, et servez avec le pain.
    en: Add the garlic, caraway and basil, and serve with the bread.

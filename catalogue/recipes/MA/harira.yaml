title: {fr: Harira, en: Harira}
aliases: [hrira, soupe marocaine, حريرة]
summary:
  fr: Soupe veloutée de tomates, lentilles et pois chiches qui rompt le jeûne chaque soir de ramadan, avec des dattes.
  en: The silky tomato, lentil and chickpea soup that breaks the fast each Ramadan evening, with dates.
type: soup
meals: [lunch, dinner]
servings: 6
minutes: 110
frequency: everyday
occasions: [iftar]
keeps: 3
freezes: true
goes_with: [ma-chebakia, ma-dattes-lait, ma-oeufs-durs-cumin, ma-msemen]
advance:
  hours: 12
  fr: Faites tremper les pois chiches dans beaucoup d’eau froide.
  en: Soak the chickpeas in plenty of cold water.
art: {vessel: bowl, plating: pool, sauce: beans rust, toppings: [chickpeas, lime yellow], finish: herbs}
ingredients:
  - 300 g beef | en petits dés | finely diced
  - 130 g chickpeas
  - 100 g lentils
  - 7 tomato | pelées et mixées | peeled and blended
  - 1 onion | râpé | grated
  - 4 sprig celery | haché avec ses feuilles | chopped with its leaves
  - 1 bunch fresh_coriander | hachée | chopped
  - 0.5 bunch parsley | haché | chopped
  - 2 tbsp tomato_paste
  - 2 tsp ground_ginger
  - 1 tsp turmeric
  - 0.5 tsp cinnamon
  - 1 tsp black_pepper
  - 1 tbsp smen
  - 50 g vermicelli
  - 80 g wheat_flour
  - 2.5 l water
  - 1 lemon optional | en quartiers | in wedges
  - salt
steps:
  - fr: Faites suer 8 min dans le smen le bœuf, l’oignon, le céleri, le persil et la moitié de la coriandre, avec le gingembre, le curcuma, la cannelle et le poivre.
    en: Sweat the beef, onion, celery, parsley and half the coriander in the smen for 8 min with the ginger, turmeric, cinnamon and pepper.
  - fr: Ajoutez les pois chiches égouttés, les lentilles et l’eau. Faites bouillir fort 10 min, puis frémir 45 min à couvert.
    en: Add the drained chickpeas, the lentils and the water. Boil hard for 10 min, then simmer, covered, for 45 min.
  - fr: Quand les pois chiches sont tendres, versez les tomates et le concentré, salez et poursuivez 20 min.
    en: When the chickpeas are tender, add the tomatoes and tomato purée, season and cook for 20 min more.
  - fr: Délayez la farine dans trois fois son volume d’eau froide et versez-la en filet dans la soupe, sans cesser de tourner.
    en: Whisk the flour into three times its volume of cold water and pour it into the soup in a thin stream, stirring all the time.
  - fr: Jetez-y les vermicelles et le reste de coriandre et remuez 8 min, jusqu’à ce que l’écume disparaisse. Chacun presse du citron dans son bol.
    en: Scatter in the vermicelli and remaining coriander and stir for 8 min, until the foam has gone. Everyone squeezes lemon into their own bowl.

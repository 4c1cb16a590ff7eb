title: {fr: Kikomando, en: Kikomando}
summary:
  fr: Chapati haché noyé de haricots, la ration « de commando » des étudiants et des motos-taxis.
  en: Chopped chapati drowned in beans, the “commando” ration of students and motorbike taxi riders.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 20
frequency: everyday
keeps: 0
art: {vessel: bowl, plating: pool, sauce: beans rust, toppings: [chips gold, avocado]}
ingredients:
  - 1 onion | émincé | sliced
  - 1 tbsp vegetable_oil
  - 2 tomato | en dés | diced
  - 1.5 tsp curry_powder
  - 2 tin tinned_kidney_beans
  - 4 chapati
  - 0.5 avocado optional
  - salt
steps:
  - fr: Faites brunir l’oignon dans l’huile, puis écrasez-y les tomates avec le curry, 6 min en tout.
    en: Brown the onion in the oil, then squash in the tomatoes with the curry powder, 6 min in all.
  - fr: Versez-y les haricots rouges avec la moitié de leur jus, salez et faites bouillir 7 min.
    en: Empty in the kidney beans with half their liquid, season and boil for 7 min.
  - fr: Grillez les chapatis 2 min, empilez-les et coupez-les en carrés.
    en: Toast the chapatis for 2 min, stack them and cut into squares.
  - fr: Mélangez-les aux haricots dans les bols et ajoutez l’avocat en dés.
    en: Mix them with the beans in the bowls and add the diced avocado.

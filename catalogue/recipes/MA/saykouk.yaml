title: {fr: Saykouk, en: Saykouk}
aliases: [saikouk, sikouk, couscous au lben, سيكوك]
summary:
  fr: Couscous d’orge froid noyé de lben, vendu au bol sur les routes pendant les moissons.
  en: Cold barley couscous drowned in buttermilk, sold by the bowl along the roads at harvest time.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 65
frequency: sometimes
keeps: 0
art: {vessel: clay, plating: pool, base: porridge cream, toppings: []}
ingredients:
  - 280 g barley_couscous
  - 900 ml buttermilk | bien froid | well chilled
  - 10 g butter
  - 300 ml water
  - salt
steps:
  - fr: Mouillez le couscous d’orge de la moitié de l’eau et cuisez-le 20 min à la vapeur.
    en: Moisten the barley couscous with half the water and steam it for 20 min.
  - fr: Défaites-le avec le reste d’eau salée et remettez-le 15 min, jusqu’à ce que le grain soit souple.
    en: Break it up with the rest of the water, salted, and steam for 15 min more, until the grains are supple.
  - fr: Mêlez-y le beurre et étalez-le 20 min pour qu’il refroidisse.
    en: Mix in the butter and spread it out to cool for 20 min.
  - fr: Répartissez dans des bols et recouvrez de lait fermenté au dernier moment.
    en: Divide between bowls and cover with the buttermilk at the last moment.

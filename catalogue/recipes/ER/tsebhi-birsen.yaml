title: {fr: Tsebhi birsen, en: Tsebhi birsen}
aliases: [timtimo, tumtumo, ades]
summary:
  fr: Lentilles à la tomate et au cumin, le ragoût courant des jours maigres.
  en: Lentils with tomato and cumin, the usual stew on days without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
art: {vessel: enamel, plating: beside, base: flatbread, sauce: beans orange, toppings: [tomato]}
ingredients:
  - 200 g red_lentils
  - 550 ml water
  - 1 onion | haché | chopped
  - 3 tbsp vegetable_oil
  - 4 tomato | concassées | chopped
  - 1 tbsp berbere
  - 1 tsp cumin
  - 4 injera
  - salt
steps:
  - fr: Faites bouillir les lentilles corail 12 min dans l’eau.
    en: Put the red lentils on to boil in the water for 12 min.
  - fr: Pendant ce temps, faites frire l’oignon dans l’huile 4 min, puis les tomates et le berbéré 8 min.
    en: Meanwhile, fry the onion in the oil for 4 min, then the tomatoes and berbere for 8 min.
  - fr: Versez les lentilles non égouttées dans la sauce, ajoutez le cumin et du sel, et laissez se lier 10 min à feu doux.
    en: Pour the undrained lentils into the sauce, add the cumin and salt, and let them come together over low heat for 10 min.
  - fr: Quand le ragoût ne s’étale plus, déposez-le à la louche sur les injeras.
    en: When the stew holds its shape, ladle it onto the injera.

title: {fr: Tsebhi birsen, en: Tsebhi birsen}
aliases: [timtimo, tumtumo, ades]
summary:
  fr: Lentilles à la tomate et au cumin, le ragoût courant des jours maigres.
  en: Lentils with tomato and cumin, the usual stew on days without meat.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 3
freezes: true
starch: {side: et-injera-achetee, dish: {fr: Tsebhi birsen, en: Tsebhi birsen}, alternatives: [et-injera, et-dabo]}
art: {vessel: enamel, plating: beside, base: flatbread, sauce: beans orange, toppings: [tomato]}
ingredients:
  - 200 g red_lentils
  - 550 ml water
  - 1 onion | haché | chopped
  - 3 tbsp vegetable_oil
  - 4 tomato | concassées | chopped
  - 1 tbsp berbere
  - 1 tsp cumin
  - 6 injera for_starch
  - salt
steps:
  - fr: Faites bouillir les lentilles corail 12 min dans l’eau.
    en: Put the red lentils on to boil in the water for 12 min.
  - fr: Pendant ce temps, faites frire l’oignon dans l’huile 4 min, puis les tomates et le berbéré 8 min.
    en: Meanwhile, fry the onion in the oil for 4 min, then the tomatoes and berbere for 8 min.
  - fr: Versez les lentilles non égouttées dans la sauce, ajoutez le cumin et du sel, et laissez se lier 10 min à feu doux.
    en: Pour the undrained lentils into the sauce, add the cumin and salt, and let them come together over low heat for 10 min.
  - fr: Retirez du feu quand le ragoût ne s’étale plus.
    en: Take off the heat when the stew holds its shape.
  - fr: Déposez-le sur les injeras.
    en: Ladle it onto the injera.
    for_starch: true

title: {fr: Champignons en sauce et ubugali, en: Mushroom sauce with ubugali}
aliases: [isosi y’ibihumyo, ibihumyo]
summary:
  fr: Pleurotes de culture effilochés et cuisinés comme une viande, dans une sauce tomate au céleri.
  en: Farmed oyster mushrooms, shredded and cooked like meat in a tomato and celery sauce.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 2
freezes: true
starch: {side: rw-ubugali, dish: {fr: Champignons en sauce, en: Mushroom sauce}, alternatives: [tz-wali-mweupe, rw-kawunga]}
art: {vessel: clay, plating: beside, base: ball beige, sauce: chunky rust, toppings: [mushroom]}
ingredients:
  - 600 g mushroom | de culture | cultivated
  - 3 tbsp vegetable_oil
  - 1 onion | haché | chopped
  - 2 clove garlic | écrasé | crushed
  - 2 sprig celery | haché | chopped
  - 4 tomato | râpées | grated
  - 200 ml water
  - 850 ml water for_starch | pour l’ubugali | for the ubugali
  - 340 g cassava_flour for_starch
  - salt
steps:
  - fr: Déchirez les champignons en lanières et saisissez-les 8 min dans l’huile, jusqu’à ce que leur eau soit partie et qu’ils dorent.
    en: Tear the mushrooms into strips and sear them in the oil for 8 min, until their water has gone and they colour.
  - fr: Ajoutez l’oignon, l’ail et le céleri, puis, 3 min plus tard, les tomates, l’eau et du sel.
    en: Add the onion, garlic and celery and, 3 min later, the tomatoes, water and salt.
  - fr: Laissez frémir 14 min, en gardant assez de sauce pour tremper.
    en: Simmer for 14 min, keeping enough sauce for dipping.
  - fr: Pendant ce temps, versez la farine de manioc sur l’eau bouillante et battez 8 min à petit feu, jusqu’à ce que l’ubugali soit lisse et brillant.
    en: Meanwhile, pour the cassava flour onto the boiling water and beat for 8 min on a low flame, until the ubugali is smooth and glossy.
    for_starch: true

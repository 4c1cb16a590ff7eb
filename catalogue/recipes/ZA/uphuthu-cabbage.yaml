title: {fr: Uphuthu et chou braisé, en: Uphuthu with braised cabbage}
aliases: [phutu, uphuthu neklabishi]
summary:
  fr: Maïs cuit en miettes et chou fondu au curry, le dîner modeste du KwaZulu-Natal.
  en: Crumbly maize meal and cabbage softened with curry powder, KwaZulu-Natal’s modest supper.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
frequency: everyday
keeps: 3
same_as: bw-cabbage-and-phaletshe
starch: {side: za-uphuthu, dish: {fr: Chou braisé, en: Braised cabbage}, alternatives: [za-stywe-pap, ci-riz-blanc]}
art: {vessel: clay, plating: beside, base: couscous white, sauce: leafy gold, toppings: [cabbage, carrot]}
ingredients:
  - 340 g maize_flour for_starch
  - 450 ml water for_starch
  - 700 g cabbage
  - 1 onion
  - 1 carrot
  - 2 tsp curry_powder
  - 3 tbsp vegetable_oil
  - salt
steps:
  - fr: Faites revenir l’oignon et le curry dans l’huile, ajoutez le chou émincé et la carotte râpée et cuisez 18 min sans eau, jusqu’à ce qu’ils commencent à dorer.
    en: Fry the onion and curry powder in the oil, add the shredded cabbage and grated carrot and cook for 18 min with no water, until they start to brown.
  - fr: Pendant ce temps, versez d’un coup la farine de maïs dans l’eau bouillante salée et travaillez à la fourchette jusqu’à n’avoir que des miettes. Couvrez et laissez 30 min à tout petit feu, en égrenant de temps en temps.
    en: Meanwhile, tip the maize flour all at once into the boiling salted water and work with a fork until there is nothing but crumbs. Cover and leave on a very low flame for 30 min, fluffing from time to time.
    for_starch: true
  - fr: Salez le chou et servez-le bien chaud.
    en: Season the cabbage and serve it hot.

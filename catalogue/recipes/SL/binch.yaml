title: {fr: Binch et patates douces, en: Binch with sweet potato}
aliases: [binch, black-eyed bean stew]
summary:
  fr: Niébé mijoté avec beaucoup d’oignon et d’huile rouge, un plat de cérémonie, ici sans poisson.
  en: Beans stewed with plenty of onion and red oil, a dish for ceremonies, here without fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 80
frequency: everyday
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: rw-ibijumba, dish: {fr: Binch, en: Binch}, alternatives: [ci-riz-blanc, ng-dodo, cm-manioc-bouilli]}
art: {vessel: enamel, plating: beside, base: tubers cream, sauce: beans caramel red, toppings: [onion]}
ingredients:
  - 250 g black_eyed_peas
  - 3 onion | hachés | chopped
  - 1 scotch_bonnet optional | pilé | pounded
  - 4 tbsp palm_oil
  - 700 g sweet_potato for_starch
  - salt
steps:
  - fr: Dans une grande casserole d’eau, cuisez le niébé 50 min, en commençant par 10 min d’ébullition franche.
    en: In a large pan of water, cook the beans for 50 min, starting with 10 min at a full boil.
  - fr: Pendant ce temps, laissez les oignons et le piment fondre 20 min dans l’huile de palme.
    en: Meanwhile, let the onions and Scotch bonnet soften in the palm oil for 20 min.
  - fr: Ajoutez les haricots à l’écumoire, un peu de leur jus et du sel, et laissez mijoter 20 min.
    en: Add the beans with a slotted spoon, a little of their liquid and salt, and simmer for 20 min.
  - fr: Pendant ce temps, faites bouillir 20 min les patates douces pelées, en gros tronçons, pour les servir sous les haricots.
    en: Meanwhile, boil the peeled sweet potatoes in big chunks for 20 min, to serve under the beans.
    for_starch: true

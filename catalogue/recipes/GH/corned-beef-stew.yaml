title: {fr: Ragoût de corned-beef, en: Ghanaian corned beef stew}
summary:
  fr: La boîte que l’on ouvre pour l’invité imprévu, fondue dans une sauce tomate et servie avec de l’igname.
  en: The tin opened for an unexpected guest, melted into tomato stew and served with yam.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: sometimes
keeps: 3
freezes: true
starch: {side: ng-boiled-yam, dish: {fr: Ragoût de corned-beef, en: Ghanaian corned beef stew}, alternatives: [ci-riz-blanc, gh-ampesi, gh-kenkey]}
art: {vessel: enamel, plating: beside, base: tubers cream, sauce: minced red, toppings: [onion, carrot]}
ingredients:
  - 1 tin corned_beef
  - 1 tin tinned_tomatoes
  - 2 onion | émincés | sliced
  - 1 carrot | en petits dés | finely diced
  - 1 tsp chilli_powder optional
  - 1 pinch nutmeg
  - 1 tbsp vegetable_oil
  - 1 kg yam for_starch
  - salt for_starch | pour l’igname | for the yam
steps:
  - fr: Faites revenir les oignons et la carotte dans l’huile, ajoutez les tomates, le piment et la muscade et laissez épaissir 12 min.
    en: Fry the onions and carrot in the oil, add the tomatoes, chilli powder and nutmeg and let it thicken for 12 min.
  - fr: Pendant ce temps, pelez l’igname et mettez ses tranches à bouillir 20 min à l’eau salée.
    en: Meanwhile, peel the yam and put its slices on to boil in salted water for 20 min.
    for_starch: true
  - fr: Ajoutez le corned-beef en gros blocs et chauffez 4 min en remuant le moins possible ; il sale assez le plat.
    en: Add the corned beef in big lumps and heat for 4 min, stirring as little as possible; it seasons the dish enough.
  - fr: Répartissez sur l’igname égouttée.
    en: Share out over the drained yam.
    for_starch: true

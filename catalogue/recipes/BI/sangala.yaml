title: {fr: Sangala aux oignons, en: Sangala with onions}
aliases: [sangala, capitaine du Tanganyika]
summary:
  fr: La perche du Tanganyika poêlée sous des oignons citronnés, avec des pommes de terre, pour un repas d’invités.
  en: Lake Tanganyika’s perch pan-fried under lemony onions, with potatoes, for a meal with guests.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 45
festive: true
frequency: rare
keeps: 1
art: {vessel: plate, plating: beside, base: tubers yellow, sauce: onion gold, toppings: [fish_steak, lime yellow], finish: herbs}
ingredients:
  - 750 g capitaine | en darnes ou en filets | in steaks or fillets
  - 2 clove garlic | écrasé | crushed
  - 2 lemon
  - 1 tsp salt
  - 1 kg potato
  - 2 tbsp wheat_flour
  - 4 tbsp vegetable_oil
  - 4 onion | en fins anneaux | in thin rings
  - 2 tbsp parsley optional | haché | chopped
steps:
  - fr: Frottez le capitaine d’ail, de sel et du jus de la moitié des citrons, et gardez-le au frais.
    en: Rub the Nile perch with the garlic, salt and the juice of half the lemons, and keep it cold.
  - fr: Faites bouillir les pommes de terre épluchées 22 min.
    en: Boil the peeled potatoes for 22 min.
  - fr: Pendant ce temps, laissez blondir les oignons 15 min dans la moitié de l’huile, puis pressez dessus le reste des citrons.
    en: Meanwhile, let the onions turn golden in half the oil for 15 min, then squeeze the remaining lemon over them.
  - fr: Essuyez le poisson, farinez-le et poêlez-le 4 min par face dans le reste d’huile, jusqu’à ce qu’il soit nacré à cœur.
    en: Wipe the fish, dust it with the flour and pan-fry in the remaining oil for 4 min a side, until opaque in the centre.
  - fr: Coiffez-le des oignons et du persil et entourez-le des pommes de terre.
    en: Top it with the onions and parsley and ring it with the potatoes.

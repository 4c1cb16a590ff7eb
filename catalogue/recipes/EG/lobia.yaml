title: {fr: Lobia, en: Lobia}
aliases: [lobya ordehi, لوبيا]
summary:
  fr: Niébé mijoté à la tomate et à l’ail frit, le plat sans viande des jours de jeûne.
  en: Black-eyed beans stewed with tomato and fried garlic, the meatless dish of fast days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: everyday
keeps: 3
freezes: true
goes_with: [eg-salata-baladi]
starch: {side: eg-pain-baladi, dish: {fr: Lobia, en: Lobia}, alternatives: [eg-roz-bil-shareya, eg-roz-abyad]}
art: {vessel: enamel, plating: beside, base: chapati tan, sauce: beans rust, toppings: [chilli green]}
ingredients:
  - 260 g black_eyed_peas
  - 1 onion | haché | chopped
  - 4 tomato | mixées | blended
  - 1 green_chilli optional
  - 4 clove garlic | pilées | crushed
  - 1 tsp ground_coriander
  - 2.5 tbsp vegetable_oil
  - 4 pita for_starch | ou pain baladi | or baladi bread
  - salt
steps:
  - fr: Faites bouillir le niébé à grande eau, 10 min à feu vif puis 25 min à feu moyen.
    en: Boil the black-eyed beans in plenty of water, for 10 min on high heat and then 25 min on medium.
  - fr: Pendant ce temps, dorez l’oignon dans les deux tiers de l’huile et faites-y réduire les tomates 10 min.
    en: Meanwhile, brown the onion in two thirds of the oil and reduce the tomatoes with it for 10 min.
  - fr: Ajoutez les haricots, le piment, du sel et assez d’eau de cuisson pour les couvrir. Laissez mijoter 25 min.
    en: Add the beans, chilli, salt and enough cooking water to cover. Simmer for 25 min.
  - fr: Faites frire l’ail et la coriandre dans le reste d’huile et versez sur le plat.
    en: Fry the garlic and coriander in the remaining oil and pour over the dish.
  - fr: Servez avec le pain pita.
    en: Serve with the pitta.
    for_starch: true

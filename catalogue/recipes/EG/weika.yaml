title: {fr: Weika saïdi, en: Saidi weika}
aliases: [wayka, ويكا صعيدي, ويكة]
summary:
  fr: Gombos fouettés dans un bouillon de bœuf, sans tomate, le déjeuner de Louxor et d’Assouan.
  en: Okra whisked into beef broth, with no tomato, lunch in Luxor and Aswan.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
frequency: regional
keeps: 3
freezes: true
starch: {side: ma-pain-rond, dish: {fr: Weika saïdi, en: Saidi weika}, alternatives: [eg-pain-baladi, eg-roz-abyad]}
art: {vessel: clay, plating: beside, base: loaf, sauce: okra green, toppings: [meat]}
ingredients:
  - 350 g beef | en cubes | cubed
  - 1 onion
  - 500 g okra | en rondelles | sliced
  - 1 green_chilli optional
  - 5 clove garlic | pilées | crushed
  - 2 tsp ground_coriander
  - 1 tbsp ghee
  - 1 l water
  - 1 round_bread for_starch
  - salt
steps:
  - fr: Laissez le bœuf et l’oignon cuire 1 h 20 dans l’eau salée, à couvert, puis retirez-les.
    en: Let the beef and onion cook in the salted water for 1 h 20, covered, then remove them.
  - fr: Faites bouillir les gombos et le piment 18 min dans ce bouillon et battez au fouet jusqu’à obtenir une purée où restent les graines.
    en: Boil the okra and chilli in this broth for 18 min and whisk to a purée in which the seeds remain.
  - fr: Dorez l’ail et la coriandre 2 min dans le ghee et jetez-les dans les gombos.
    en: Brown the garlic and coriander in the ghee for 2 min and throw them into the okra.
  - fr: Remettez la viande à chauffer dedans.
    en: Return the meat to heat through.
  - fr: Servez avec le pain.
    en: Serve with the bread.
    for_starch: true

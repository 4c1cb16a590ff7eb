title: {fr: Gollach bel lahma, en: Egyptian goulash}
aliases: [gollash, goulash bel lahma, جلاش باللحمة]
summary:
  fr: Feuilleté de filo à la viande, arrosé de lait et d’œuf avant cuisson, un classique des buffets de famille.
  en: A filo and mince pie, soaked with milk and egg before baking, a family buffet classic.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 65
frequency: sometimes
occasions: [iftar]
keeps: 3
freezes: true
goes_with: [eg-salata-baladi]
art: {vessel: plate, plating: pile, toppings: [square gold, leaves]}
ingredients:
  - 450 g filo_pastry
  - 450 g minced_beef
  - 1 onion | haché | chopped
  - 1 green_pepper | en dés | diced
  - 2 tsp baharat
  - 80 g ghee | fondu | melted
  - 1 egg
  - 250 ml milk
  - salt
steps:
  - fr: Égrenez le bœuf haché à la poêle 12 min avec l’oignon, le poivron, le baharat et du sel, jusqu’à ce qu’il soit sec.
    en: Crumble the minced beef in a pan for 12 min with the onion, pepper, baharat and salt, until dry.
  - fr: Superposez la moitié de la pâte filo dans un plat, en graissant de ghee une feuille sur deux. Étalez la viande et recommencez.
    en: Stack half the filo in a dish, brushing every other sheet with ghee. Spread on the meat and repeat.
  - fr: Coupez en carrés jusqu’au fond et versez l’œuf battu dans le lait.
    en: Cut right through into squares and pour on the egg beaten with the milk.
  - fr: "Enfournez 35 min à 180 °C (four préchauffé) : le dessus doit être doré et feuilleté, et le liquide absorbé."
    en: "Bake in a preheated oven at 180 °C for 35 min: the top should be golden and flaky and the liquid absorbed."

title: {fr: Hilib geel, en: Hilib geel}
aliases: [chameau à la somalienne]
summary:
  fr: Chameau longuement bouilli puis doré aux oignons, sur un riz cuit dans son jus, le déjeuner d’honneur.
  en: Camel boiled long, then browned with onions, on rice cooked in its broth, a lunch of honour.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 180
festive: true
frequency: sometimes
occasions: [ceremony]
keeps: 1
goes_with: [so-basbaas]
art: {vessel: enamel, plating: crown, base: rice gold, toppings: [meat dark_brown, onion, lime]}
ingredients:
  - 700 g camel | en gros morceaux | in large pieces
  - 4 clove garlic
  - 1 tbsp xawaash
  - 2 onion | en anneaux | in rings
  - 1 green_pepper | en lanières | in strips
  - 3 tbsp ghee
  - 320 g basmati_rice
  - 2 lime
  - salt
steps:
  - fr: Couvrez la viande de chameau d’eau, ajoutez l’ail, le xawaash et du sel, et laissez frémir 2 h 30, jusqu’à ce que les fibres se séparent.
    en: Cover the camel meat with water, add the garlic, xawaash and salt, and simmer for 2 h 30, until the fibres part.
  - fr: Cuisez le riz 15 min à couvert dans une fois et demie son volume de ce bouillon.
    en: Measure out broth to one and a half times the volume of the rice and cook the rice in it, covered, for 15 min.
  - fr: Pendant ce temps, faites croustiller la viande 6 min dans le ghee, puis 5 min avec les oignons et le poivron.
    en: Meanwhile, crisp the meat in the ghee for 6 min, then for 5 min with the onions and pepper.
  - fr: Dressez sur le riz, avec les citrons verts en moitiés.
    en: Arrange on the rice, with the halved limes.

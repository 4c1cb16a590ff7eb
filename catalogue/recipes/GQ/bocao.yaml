title: {fr: Bocao, en: Bocao}
aliases: [bocaó]
summary:
  fr: Potée bubi de légumes bouillis de l’île de Bioko, ici aux feuilles de taro et à la malanga, sans poisson.
  en: A Bubi pot of boiled vegetables from Bioko island, made here with taro leaves and malanga and no fish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 70
frequency: regional
keeps: 2
art: {vessel: clay, plating: pool, sauce: leafy dark_green orange, toppings: [cassava cream, aubergine light_green]}
ingredients:
  - 1.1 kg cocoyam
  - 400 g taro_leaves | tendres | tender
  - 4 african_aubergine
  - 1 onion
  - 0.5 scotch_bonnet optional
  - 4 tbsp palm_oil
  - 700 ml water
  - salt
steps:
  - fr: Garnissez le fond d’une marmite du macabo épluché et coupé.
    en: Cover the bottom of a pot with the peeled, cut cocoyam.
  - fr: Ajoutez les aubergines, l’oignon et le piment, puis les feuilles de taro émincées. Versez l’eau et faites bouillir 45 min à couvert, jusqu’à ce que les feuilles soient fondantes. Mal cuites, elles irritent la gorge.
    en: Add the aubergines, onion and Scotch bonnet, then the shredded taro leaves. Pour in the water and boil covered for 45 min, until the leaves are completely soft. Undercooked, they irritate the throat.
  - fr: Sortez feuilles et légumes du dessus et écrasez-les avec l’huile de palme et du sel.
    en: Lift the leaves and vegetables off the top and mash them with the palm oil and salt.
  - fr: Reversez cette purée sur le macabo et réchauffez 8 min en mélangeant.
    en: Return this purée to the cocoyam and heat for 8 min, stirring.

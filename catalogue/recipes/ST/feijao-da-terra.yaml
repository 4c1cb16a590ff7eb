title: {fr: Feijão à moda da terra, en: Feijão à moda da terra}
aliases: [feijoada à moda da terra]
summary:
  fr: La feijoada de l’archipel, au poisson fumé, saupoudrée de farine de manioc le samedi midi.
  en: The islands’ feijoada, made with smoked fish and sprinkled with cassava meal for Saturday lunch.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 110
frequency: everyday
keeps: 2
freezes: true
starch: {side: ao-farinha-torrada, dish: {fr: Feijão à moda da terra, en: Feijão à moda da terra}, alternatives: [ci-riz-blanc]}
advance:
  hours: 8
  fr: Mettez les haricots rouges à tremper dès la veille au soir.
  en: Put the kidney beans to soak the evening before.
art: {vessel: clay, plating: beside, base: couscous cream, sauce: beans rust orange, toppings: [smoked_fish]}
ingredients:
  - 450 g kidney_beans
  - 350 g smoked_fish | sans arêtes | boned
  - 3 african_aubergine
  - 2 tomato
  - 1 onion
  - 6 sprig scent_leaf
  - 0.5 tsp ashanti_pepper | pau-pimenta | pau-pimenta
  - 5 tbsp palm_oil
  - 200 g gari for_starch
  - salt
steps:
  - fr: Faites bouillir fortement les haricots égouttés 10 min dans une nouvelle eau, puis laissez-les cuire 55 min à feu doux.
    en: Boil the drained beans hard for 10 min in new water, then simmer for 55 min.
  - fr: Ajoutez à cru l’huile de palme, l’oignon, les tomates et les aubergines hachés, le poivre des Ashantis et le poisson fumé en morceaux.
    en: Add, without frying, the palm oil, the chopped onion, tomatoes and aubergines, the Ashanti pepper and the smoked fish in pieces.
  - fr: Laissez mijoter 35 min, jusqu’à ce que le jus soit épais et orangé. Salez et ajoutez le basilic.
    en: Simmer for 35 min, until the liquid is thick and deeply coloured. Season and add the scent leaf.
  - fr: Chacun verse du gari sur son assiette pour absorber la sauce.
    en: Everyone pours gari over their plate to soak up the sauce.
    for_starch: true

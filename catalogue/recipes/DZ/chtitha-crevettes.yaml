title: {fr: Chtitha aux crevettes, en: Prawn chtitha}
aliases: [crevettes en sauce à l’algéroise, شطيطحة قمرون]
summary:
  fr: Crevettes dans une sauce tomate serrée à l’ail et au cumin, comme dans les restaurants de la côte algéroise.
  en: Prawns in a thick tomato, garlic and cumin sauce, as served along the Algiers coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: rare
keeps: 1
starch: {side: dz-baguette, dish: {fr: Chtitha aux crevettes, en: Prawn chtitha}, alternatives: [ci-riz-blanc, ma-pain-rond]}
art: {vessel: skillet, plating: pool, sauce: chunky red, toppings: [prawn, lime yellow], finish: herbs}
ingredients:
  - 700 g prawns
  - 4 tomato | râpées | grated
  - 5 clove garlic | pilées | crushed
  - 1 tsp cumin
  - 1 tsp harissa optional
  - 1 bay_leaf
  - 3 tbsp olive_oil
  - 8 sprig parsley
  - 300 g baguette for_starch
  - salt
steps:
  - fr: Tiédissez l’ail dans l’huile, ajoutez tomates, harissa, cumin, laurier et sel, puis laissez épaissir 12 min à feu moyen.
    en: Warm the garlic in the oil, add the tomatoes, harissa, cumin, bay leaf and salt, then thicken over medium heat for 12 min.
  - fr: Pendant ce temps, décortiquez les crevettes en leur laissant la queue et retirez le boyau.
    en: Meanwhile, shell the prawns, leaving the tails on, and devein them.
  - fr: Enfouissez-les dans la sauce 4 min, le temps qu’elles deviennent roses et opaques.
    en: Bury them in the sauce for 4 min, until pink and opaque.
  - fr: Hachez le persil par-dessus et posez la poêle sur la table.
    en: Chop the parsley over the top and put the pan on the table.
  - fr: Faites passer la baguette en tronçons.
    en: Pass round the baguette in lengths.
    for_starch: true

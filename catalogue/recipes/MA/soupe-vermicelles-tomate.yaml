title: {fr: Soupe de vermicelles à la tomate, en: Tomato and vermicelli soup}
aliases: [chorba chaariya, شوربة الشعرية]
summary:
  fr: Tomate râpée, coriandre et cheveux d’ange, la soupe sans viande des soirs d’hiver où le temps manque pour une harira.
  en: Grated tomato, coriander and angel hair, the meatless soup for winter evenings with no time for harira.
type: soup
meals: [dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 1
goes_with: [ma-oeufs-durs-cumin]
starch: {side: ma-pain-rond, dish: {fr: Soupe de vermicelles à la tomate, en: Tomato and vermicelli soup}, alternatives: [dz-baguette]}
art: {vessel: bowl, plating: pool, sauce: onion red orange, toppings: [], finish: herbs}
ingredients:
  - 160 g vermicelli
  - 4 tomato
  - 1 onion
  - 1 tbsp tomato_paste
  - 0.5 bunch fresh_coriander
  - 0.5 tsp turmeric
  - 0.5 tsp ground_ginger
  - 2 tbsp olive_oil
  - 1.4 l water | bouillante | boiling
  - 250 g round_bread for_starch
  - salt
steps:
  - fr: Râpez l’oignon et les tomates au-dessus de la marmite, en jetant les peaux.
    en: Grate the onion and tomatoes straight into the pot, discarding the skins.
  - fr: Ajoutez l’huile d’olive, le concentré de tomate, le curcuma, le gingembre et du sel, et faites compoter 6 min à feu vif.
    en: Add the olive oil, tomato purée, turmeric, ginger and salt, and cook down for 6 min over high heat.
  - fr: Versez l’eau et laissez bouillonner 10 min, jusqu’à ce que l’oignon ne se sente plus sous la dent.
    en: Pour in the water and let it bubble for 10 min, until the onion has no bite left.
  - fr: Brisez les vermicelles dans la soupe et cuisez-les 4 min. Ajoutez la coriandre ciselée. Servez aussitôt, avant que les vermicelles n’absorbent le bouillon.
    en: Break the vermicelli into the soup and cook for 4 min. Add the chopped coriander. Serve at once, before the vermicelli soaks up the broth.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true

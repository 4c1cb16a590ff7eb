title: {fr: Tajine de moules, en: Mussel tagine}
aliases: [bouzroug mchermel, tajine bouzroug, طاجين بوزروك]
summary:
  fr: Moules décoquillées mijotées avec tomate et poivron, un plat des familles du littoral atlantique.
  en: Shelled mussels simmered with tomato and pepper, a family dish of the Atlantic shore.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 60
frequency: regional
keeps: 1
starch: {side: ma-pain-rond, dish: {fr: Tajine de moules, en: Mussel tagine}, alternatives: [dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: chunky red, toppings: [mussel, pepper green, lime yellow]}
ingredients:
  - 1.8 kg mussels
  - 4 tomato | râpées | grated
  - 1 onion | haché | chopped
  - 1 green_pepper | en dés | diced
  - 4 clove garlic | haché | chopped
  - 0.5 bunch fresh_coriander | hachée | chopped
  - 2 tsp paprika
  - 1 tsp cumin
  - 0.5 preserved_lemon | en dés | diced
  - 3 tbsp olive_oil
  - 350 g round_bread for_starch
steps:
  - fr: Grattez les moules et jetez celles qui ne se referment pas quand on les tapote. Faites-les ouvrir 6 min à couvert, écartez celles restées fermées et décoquillez les autres.
    en: Scrub the mussels, discarding any that stay open when tapped. Steam them open, covered, for 6 min, throw away any still shut and shell the rest.
  - fr: Attendrissez l’oignon et le poivron 6 min dans l’huile. Ajoutez tomates, ail, paprika et cumin, et cuisez 12 min.
    en: Soften the onion and green pepper in the oil for 6 min. Add the tomatoes, garlic, paprika and cumin and cook for 12 min.
  - fr: Incorporez les moules, un peu de leur jus filtré, le citron confit et la coriandre. Laissez frémir 6 min.
    en: Stir in the mussels, a little of their strained liquor, the preserved lemon and coriander. Simmer for 6 min.
  - fr: Servez quand la sauce enrobe bien les moules.
    en: Serve when the sauce clings to the mussels.
  - fr: Présentez le pain à côté.
    en: Serve the bread alongside.
    for_starch: true

title: {fr: Awaze tibs, en: Awaze tibs}
aliases: [yebeg awaze tibs]
summary:
  fr: Agneau sauté dans une pâte de berbéré, un tibs en sauce que l’on partage le week-end.
  en: Lamb fried in a berbere paste, a saucy tibs shared at the weekend.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
keeps: 2
starch: {side: et-injera-achetee, dish: {fr: Awaze tibs, en: Awaze tibs}, alternatives: [et-injera, et-dabo]}
art: {vessel: clay, plating: beside, base: flatbread, sauce: chunky red, toppings: [meat, chilli green]}
ingredients:
  - 2 tbsp berbere
  - 1 tsp honey
  - 2 clove garlic | pilé | crushed
  - 120 ml water
  - 550 g boneless_lamb | gigot, en dés | leg, diced
  - 2 tbsp niter_kibbeh
  - 2 onion | émincés | sliced
  - 1 green_chilli optional
  - 6 injera for_starch
  - salt
steps:
  - fr: Préparez l’awaze en délayant le berbéré, le miel et l’ail dans la moitié de l’eau.
    en: Make the awaze by stirring the berbere, honey and garlic into half the water.
  - fr: Colorez l’agneau 6 min à feu vif dans le niter kibbeh, puis 4 min de plus avec les oignons.
    en: Brown the lamb in the niter kibbeh over high heat for 6 min, then for 4 min more with the onions.
  - fr: Versez l’awaze et le reste de l’eau, salez et laissez réduire 6 min à feu moyen, jusqu’à ce que la sauce brille.
    en: Add the awaze and remaining water, season and reduce over medium heat for 6 min, until glossy.
  - fr: Jetez-y le piment vert en lamelles au dernier moment.
    en: Throw in the slivered green chilli at the last moment.
  - fr: Renversez sur les injeras.
    en: Tip onto the injera.
    for_starch: true

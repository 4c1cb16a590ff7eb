title: {fr: Tajine aux cardons, en: Cardoon tagine}
aliases: [tajine khorchef, kennaria, lham bel kharchouf, طاجين الخرشوف]
summary:
  fr: Bœuf et cardons fondants dans une sauce acidulée au citron confit, pour les déjeuners d’hiver.
  en: Beef and tender cardoons in a sharp preserved lemon sauce, for winter lunches.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 160
frequency: sometimes
keeps: 3
freezes: true
goes_with: [ma-salade-carottes-orange]
starch: {side: ma-pain-rond, dish: {fr: Tajine aux cardons, en: Cardoon tagine}, alternatives: [ma-khobz, dz-baguette]}
art: {vessel: tagine, plating: pool, sauce: clear khaki gold, toppings: [green_beans khaki, meat, olive purple]}
ingredients:
  - 450 g beef | en morceaux | in pieces
  - 1.2 kg cardoon
  - 1 onion | haché | chopped
  - 3 clove garlic | haché | chopped
  - 1 lemon
  - 1 preserved_lemon | en quartiers | quartered
  - 50 g green_olives optional
  - 2 tsp ground_ginger
  - 1 tsp turmeric
  - 4 tbsp olive_oil
  - 800 ml water
  - 300 g round_bread for_starch
  - salt
steps:
  - fr: Ôtez feuilles et fils des cardons, coupez les côtes en bâtonnets et jetez-les à mesure dans de l’eau avec la moitié du jus de citron.
    en: Strip the leaves and strings from the cardoons, cut the ribs into fingers and drop them into water with half the lemon juice as you go.
  - fr: Saisissez le bœuf 8 min dans l’huile avec l’oignon, l’ail, le gingembre, le curcuma et peu de sel.
    en: Sear the beef in the oil for 8 min with the onion, garlic, ginger, turmeric and a little salt.
  - fr: "Couvrez des cardons égouttés, versez l’eau et laissez cuire 1 h 50 à couvert et à feu doux : ils doivent s’écraser entre les doigts."
    en: Cover with the drained cardoons, pour in the water and cook over low heat with the lid on for 1 h 50; they should squash between your fingers.
  - fr: Ajoutez le citron confit, les olives et le reste du jus, puis réduisez 10 min.
    en: Add the preserved lemon, olives and remaining juice, then reduce for 10 min.
  - fr: Servez bien chaud avec le pain.
    en: Serve very hot with the bread.
    for_starch: true

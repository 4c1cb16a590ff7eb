title: {fr: Tibs de bœuf, en: Beef tibs}
aliases: [siga tibs, tibs, tebs]
summary:
  fr: Dés de bœuf sautés au romarin et au piment vert, que l’on prépare pour honorer un visiteur.
  en: Diced beef seared with rosemary and green chilli, cooked to honour a visitor.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: sometimes
occasions: [christmas, easter, eid_adha]
keeps: 2
starch: {side: et-injera-achetee, dish: {fr: Tibs de bœuf, en: Beef tibs}, alternatives: [et-injera, et-dabo]}
art: {vessel: skillet, plating: pile, toppings: [meat, onion, chilli green, roll beige], finish: herbs}
ingredients:
  - 600 g beef_steak | en petits dés | finely diced
  - 1 tbsp vegetable_oil
  - 2 red_onion | émincés | sliced
  - 3 clove garlic | haché | chopped
  - 2 sprig rosemary
  - 1 tomato | en quartiers | in wedges
  - 3 green_chilli optional | épépinés, en lanières | deseeded, in strips
  - 2 tbsp niter_kibbeh
  - 6 injera for_starch
  - salt
steps:
  - fr: Épongez le bœuf et saisissez-le dans l’huile fumante, par petites poêlées, 6 min en tout.
    en: Pat the beef dry and sear it in the smoking oil in small batches, 6 min in all.
  - fr: Remettez toute la viande avec les oignons, l’ail et le romarin et faites sauter 4 min à feu vif.
    en: Return all the meat with the onions, garlic and rosemary and toss over high heat for 4 min.
  - fr: "Ajoutez la tomate, les piments verts et le niter kibbeh. Salez et remuez 2 min : les piments restent croquants."
    en: Add the tomato, green chillies and niter kibbeh. Season and stir for 2 min, keeping the chillies crisp.
  - fr: Apportez la poêle grésillante à table, avec les injeras roulées.
    en: Bring the pan to the table sizzling, with the injera rolled up beside it.
    for_starch: true

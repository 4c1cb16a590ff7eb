title: {fr: Hssoua belboula, en: Barley and milk soup}
aliases: [hsoua, belboula au lait, حسوة بلبولة]
summary:
  fr: Soupe blanche d’orge au lait, au cumin et à l’huile d’olive, bue au réveil en hiver.
  en: A white soup of barley and milk with cumin and olive oil, sipped first thing in winter.
type: soup
meals: [breakfast]
servings: 4
minutes: 40
frequency: sometimes
occasions: [iftar, suhoor]
keeps: 2
art: {vessel: clay, plating: pool, base: porridge cream, toppings: [], finish: spice}
ingredients:
  - 180 g barley_grits
  - 1 l water
  - 500 ml milk
  - 2 tbsp olive_oil
  - 1 tsp cumin
  - salt
steps:
  - fr: Mettez la semoule d’orge lavée dans l’eau froide avec la moitié de l’huile et du sel.
    en: Put the washed barley grits in the cold water with half the oil and some salt.
  - fr: Faites cuire 28 min à petits bouillons, en surveillant car elle déborde vite, jusqu’à ce que le grain soit tendre.
    en: Cook at a low bubble for 28 min, watching as it boils over easily, until the grain is tender.
  - fr: Ajoutez le lait et laissez reprendre un frémissement 5 min.
    en: Add the milk and let it simmer again for 5 min.
  - fr: Servez en bols avec le cumin et le reste d’huile.
    en: Serve in bowls with the cumin and remaining oil.

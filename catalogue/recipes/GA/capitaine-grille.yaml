title: {fr: Brochettes de capitaine, en: Capitaine skewers}
summary:
  fr: Cubes de capitaine marinés au citron vert et grillés avec du poivron, servis avec du riz dans les restaurants de la côte.
  en: Lime-marinated cubes of capitaine grilled with green pepper, served with rice in restaurants on the coast.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 35
frequency: rare
keeps: 1
goes_with: [cm-plantains-frits]
art: {vessel: clay, plating: beside, base: rice, toppings: [skewer cream, pepper green, lime]}
ingredients:
  - 700 g capitaine | en filets épais | in thick fillets
  - 2 lime
  - 2 clove garlic
  - 2 tsp mustard
  - 1 green_pepper
  - 1 onion
  - 2 tbsp vegetable_oil
  - 280 g rice
  - salt
steps:
  - fr: Coupez le capitaine en gros cubes et tournez-les dans le jus des citrons verts, l’ail râpé, la moutarde, l’huile et du sel.
    en: Cut the Nile perch into large cubes and turn them in the lime juice, grated garlic, mustard, oil and salt.
  - fr: Mettez le riz sur le feu avec deux fois son volume d’eau et laissez-le 17 min à couvert.
    en: Put the rice on with twice its volume of water and leave it covered for 17 min.
  - fr: Pendant ce temps, embrochez le poisson entre des carrés de poivron et d’oignon, et grillez 8 min à feu vif en ne tournant qu’une fois.
    en: Meanwhile, skewer the fish between squares of green pepper and onion, and grill for 8 min over high heat, turning only once.
  - fr: Couchez les brochettes sur le riz dès que la chair est nacrée.
    en: Lay the skewers on the rice as soon as the flesh is pearly.

title: {fr: Briouates à la kefta, en: Kefta briouats}
aliases: [briwat bel kefta, بريوات بالكفتة]
summary:
  fr: Triangles frits à la viande hachée et à la cannelle, indispensables à la table du ramadan.
  en: Fried triangles of mince and cinnamon, essential on the Ramadan table.
type: starter
servings: 6
minutes: 70
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 1
art: {vessel: plate, plating: pile, toppings: [triangle gold, lime yellow]}
ingredients:
  - 8 brick_pastry
  - 350 g minced_beef
  - 1 onion | râpé | grated
  - 0.5 bunch parsley | haché | chopped
  - 1 tsp cumin
  - 0.5 tsp cinnamon
  - 3 egg
  - 500 ml vegetable_oil for_frying
  - salt
steps:
  - fr: Faites cuire le bœuf haché et l’oignon 10 min à la poêle avec le cumin, la cannelle et du sel, en égrenant.
    en: Cook the minced beef and onion in a pan for 10 min with the cumin, cinnamon and salt, breaking it up.
  - fr: Gardez un peu de jaune pour coller. Ajoutez le reste des œufs et le persil, remuez 2 min et laissez refroidir.
    en: Save a little yolk for sealing. Add the rest of the eggs and the parsley, stir for 2 min and cool.
  - fr: Coupez les feuilles de brick en bandes, posez de la farce à un bout et repliez en triangle, de gauche à droite. Collez la pointe au jaune.
    en: Cut the brick pastry into strips, put filling at one end and fold into a triangle, left then right. Stick the tip down with yolk.
  - fr: Faites dorer 4 min par fournée dans l’huile à 175 °C en retournant, puis égouttez debout.
    en: Fry in the oil at 175 °C for 4 min per batch, turning, until golden, then drain upright.

title: {fr: Calamars sautés à la moutarde, en: Squid sautéed with mustard}
aliases: [seiches sautées]
summary:
  fr: Lanières de calamar saisies avec oignon, poivron et moutarde, un dîner de la côte qui se fait aussi avec de la seiche.
  en: Strips of squid seared with onion, green pepper and mustard, a coastal dinner also made with cuttlefish.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 28
frequency: rare
keeps: 1
starch: {side: sn-pain, dish: {fr: Calamars sautés à la moutarde, en: Squid sautéed with mustard}, alternatives: [sn-riz-blanc, ma-frites]}
art: {vessel: skillet, plating: pool, sauce: onion yellow, toppings: [onion white, pepper green, lime]}
ingredients:
  - 700 g squid | achetés nettoyés | bought cleaned
  - 2 onion
  - 1 green_pepper
  - 3 clove garlic
  - 1 tbsp mustard
  - 1 lime
  - 0.5 tsp black_pepper
  - 3 tbsp vegetable_oil
  - 1.5 baguette for_starch
  - salt
steps:
  - fr: Taillez les calamars en lanières et séchez-les dans un linge. Émincez les oignons et le poivron, et pilez l’ail avec le poivre.
    en: Cut the squid into strips and dry them in a cloth. Slice the onions and green pepper, and pound the garlic with the black pepper.
  - fr: Saisissez les calamars 3 min dans la moitié de l’huile très chaude. Dès qu’ils blanchissent et s’enroulent, débarrassez-les avec leur jus.
    en: Sear the squid for 3 min in half the oil, very hot. As soon as it whitens and curls, tip it out with its juices.
  - fr: Versez le reste d’huile et faites revenir les oignons et le poivron 8 min à feu moyen, puis ajoutez l’ail pilé et la moutarde.
    en: Pour in the remaining oil and fry the onions and green pepper for 8 min over medium heat, then add the pounded garlic and the mustard.
  - fr: Remettez les calamars 1 min seulement, sinon ils durcissent. Salez et arrosez de citron vert.
    en: Return the squid for just 1 min, or it will toughen. Season with salt and sprinkle with lime juice.
  - fr: Servez avec la baguette.
    en: Serve with the baguette.
    for_starch: true

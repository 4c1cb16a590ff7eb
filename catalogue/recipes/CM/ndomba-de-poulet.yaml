title: {fr: Ndomba de poulet, en: Chicken ndomba}
aliases: [ndomba, domba]
summary:
  fr: Poulet aux herbes et aux épices de forêt cuit à l’étouffée dans des feuilles de bananier, pour les dimanches du Centre et du Sud.
  en: Chicken with herbs and forest spices steamed in banana leaves, for Sundays in the Centre and South.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 110
festive: true
frequency: sometimes
keeps: 3
freezes: true
starch: {side: cm-plantains-bouillis, dish: {fr: Ndomba de poulet, en: Chicken ndomba}, alternatives: [cm-baton-de-manioc, cm-ntouba]}
art: {vessel: leaf, plating: beside, base: tubers yellow, sauce: clear khaki, toppings: [drumstick, parcel], finish: herbs}
ingredients:
  - 1.1 kg chicken | en morceaux | in pieces
  - 1 onion
  - 4 clove garlic
  - 20 g njangsa
  - 3 calabash_nutmeg
  - 0.5 bunch scent_leaf | messep | messep
  - 2 lemongrass
  - 1 scotch_bonnet optional
  - 3 banana_leaf
  - 4 ripe_plantain for_starch
  - salt
steps:
  - fr: Écrasez l’oignon, l’ail, l’akpi et le pèbè avec du sel et un peu d’eau. Enrobez-en le poulet et laissez-le s’imprégner 20 min.
    en: Grind the onion, garlic, njangsa and calabash nutmeg with salt and a little water. Coat the chicken and leave for 20 min.
  - fr: Passez les feuilles de bananier au-dessus du feu et croisez-les dans un saladier.
    en: Pass the banana leaves over the heat and lay them crosswise in a bowl.
  - fr: Déposez-y le poulet, le basilic ciselé, la citronnelle écrasée et le piment entier. Relevez les bords et ficelez sans laisser de fuite.
    en: Add the chicken, shredded scent leaf, bruised lemongrass and whole Scotch bonnet. Gather the edges and tie so that nothing leaks.
  - fr: Posez le paquet sur une grille au-dessus d’un fond d’eau bouillante, couvrez et cuisez 1 h 15 en rajoutant de l’eau au besoin. La chair doit se détacher de l’os et son jus être clair.
    en: Set the parcel on a rack over boiling water, cover and cook for 1 h 15, topping up the water as needed. The meat should come away from the bone and its juices run clear.
  - fr: Pendant ce temps, pochez les plantains 20 min dans leur peau, puis pelez-les pour les arroser du jus du paquet.
    en: Meanwhile, simmer the plantains in their skins for 20 min, then peel them, ready for the juices from the parcel.
    for_starch: true
  - fr: Ouvrez le ndomba à table, dans un plat creux.
    en: Open the ndomba at the table, in a deep dish.

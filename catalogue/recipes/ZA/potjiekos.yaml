title: {fr: Potjiekos de queue de bœuf, en: Oxtail potjiekos}
aliases: [potjie, beesstertpotjie]
summary:
  fr: Ragoût monté en couches dans une marmite à trois pieds, que l’on regarde mijoter tout un samedi.
  en: A stew layered in a three-legged pot and watched as it simmers through a whole Saturday.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 235
festive: true
frequency: sometimes
keeps: 3
goes_with: [ci-riz-blanc, za-stywe-pap, za-roosterkoek]
art: {vessel: pot, plating: pool, sauce: chunky dark_brown, toppings: [meat, potato, carrot, green_beans]}
ingredients:
  - 1.5 kg oxtail
  - 2 tbsp wheat_flour
  - 2 onion
  - 300 ml red_wine
  - 2 tbsp tomato_paste
  - 3 bay_leaf
  - 4 carrot
  - 1.1 kg potato | petites | small
  - 250 g green_beans
  - 2 tbsp vegetable_oil
  - 500 ml water
  - salt
steps:
  - fr: Passez la queue de bœuf dans la farine salée et brunissez-la 12 min dans l’huile, dans une cocotte en fonte, avec les oignons en quartiers.
    en: Toss the oxtail in the salted flour and brown it in the oil in a cast-iron pot for 12 min, with the quartered onions.
  - fr: Ajoutez le vin rouge, l’eau, le concentré de tomate et le laurier. Couvrez et laissez frémir 2 h 40 sur quelques braises ou à feu minimal.
    en: Add the red wine, water, tomato purée and bay leaves. Cover and let it barely simmer for 2 h 40 over a few coals or the lowest flame.
  - fr: Étagez par-dessus les carottes en tronçons, les pommes de terre, puis les haricots verts. Refermez pour 50 min, sans jamais remuer.
    en: Layer the chunked carrots, the potatoes and then the green beans on top. Close again for 50 min, never stirring.
  - fr: Servez en plongeant la louche jusqu’au fond.
    en: Serve by digging the ladle right to the bottom.

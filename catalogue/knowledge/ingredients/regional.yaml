mitmita:
  questions:
    - C’est quoi le mitmita ?
    - Difference between mitmita and berbere
  fr: Une poudre éthiopienne très forte de piment oiseau, de cardamome, de girofle et de sel. Plus piquante que le berbéré, elle s’ajoute surtout à table.
  en: A very hot Ethiopian powder of bird’s eye chilli, cardamom, cloves and salt. Hotter than berbere, it is mostly added at the table.

shiro_powder:
  questions:
    - C’est quoi la poudre de shiro ?
    - What is shiro powder?
  fr: Une farine épicée de pois chiches ou de pois, qu’on délaie et mijote en sauce en Éthiopie et en Érythrée.
  en: A spiced flour of chickpeas or peas, whisked into water and simmered as a stew in Ethiopia and Eritrea.

korarima:
  questions:
    - C’est quoi le korarima ?
    - What is korerima?
  fr: "La cardamome d’Éthiopie : des graines brunes au parfum boisé, qu’on moud pour le berbéré et les ragoûts."
  en: "Ethiopian cardamom: brown seeds with a woody scent, ground for berbere and stews."

pilau_masala:
  questions:
    - C’est quoi le pilau masala ?
    - What is in pilau masala?
  fr: "Le mélange d’épices du riz swahili : cumin, cardamome, cannelle, girofle et poivre."
  en: "The spice mix for Swahili rice: cumin, cardamom, cinnamon, cloves and black pepper."

xawaash:
  questions:
    - C’est quoi le xawaash ?
    - What is xawaash?
  fr: "Le mélange d’épices somalien : cumin, coriandre, poivre, cardamome, cannelle, girofle et curcuma."
  en: "The Somali spice mix: cumin, coriander, black pepper, cardamom, cinnamon, cloves and turmeric."

tabil:
  questions:
    - C’est quoi le tabil ?
    - What is tabil?
  fr: "Un mélange d’épices tunisien : graines de coriandre, carvi, ail séché et piment."
  en: A Tunisian spice mix of coriander seed, caraway, dried garlic and chilli.

mbongo_spice:
  questions:
    - C’est quoi les épices mbongo ?
    - What is mbongo spice?
  fr: Un mélange camerounais de graines et d’écorces grillées jusqu’au noir, qui donne sa couleur et son goût fumé au mbongo tchobi.
  en: A Cameroonian mix of seeds and barks roasted until black, which gives mbongo tchobi its colour and smoky taste.

pepper_soup_spice:
  questions:
    - What is pepper soup spice?
    - What is in pepper soup spice?
  fr: "Un mélange moulu qui varie selon la région : souvent muscade calebasse, poivre de Selim, maniguette et graines d’uziza."
  en: "A ground mix that varies by region: often calabash nutmeg, Selim pepper, alligator pepper and uziza seeds."

sumac:
  questions:
    - C’est quoi le sumac ?
    - What is sumac?
  fr: Une épice rouge sombre faite de baies séchées, acidulée comme le citron et sans piquant.
  en: A dark red spice made from dried berries, tart like lemon and not hot.

mastic:
  questions:
    - C’est quoi le mastic ?
    - What is gum arabic?
  fr: Le mastic est la résine parfumée du lentisque ; la gomme arabique, sans goût, vient de l’acacia. Une pincée pilée avec du sucre suffit en pâtisserie.
  en: Mastic is the scented resin of the lentisk tree; gum arabic, which is tasteless, comes from the acacia. A pinch crushed with sugar is enough in pastries.

argan_oil:
  questions:
    - C’est quoi l’huile d’argan ?
    - How do I use argan oil?
  fr: Une huile marocaine tirée des amandons grillés de l’arganier. Elle se verse crue, en finition. L’huile cosmétique ne se mange pas.
  en: A Moroccan oil pressed from roasted argan kernels. Drizzle it on unheated. The cosmetic oil is not for eating.

khlii:
  questions:
    - C’est quoi le khlii ?
    - What is khlii?
  fr: De la viande marocaine, souvent du bœuf, marinée, séchée puis confite dans la graisse. Elle est très salée.
  en: Moroccan meat, often beef, that is marinated, dried and then preserved in fat. It is very salty.

small_dried_fish:
  questions:
    - What is omena?
    - C’est quoi les petits poissons séchés ?
  fr: De tout petits poissons de lac séchés au soleil, appelés omena, dagaa, mukene ou kapenta. On les rince et on les cuit entiers.
  en: Tiny sun-dried lake fish, called omena, dagaa, mukene or kapenta. They are rinsed and cooked whole.

waterleaf:
  questions:
    - What is waterleaf?
    - C’est quoi le waterleaf ?
  fr: Une feuille charnue et tendre qui rend beaucoup d’eau, proche de l’épinard à la cuisson. Elle attendrit l’eru et l’afang.
  en: A fleshy, tender leaf vegetable that releases a lot of water and cooks like spinach. It softens eru and afang.

oha_leaves:
  questions:
    - What are oha leaves?
    - C’est quoi les feuilles d’oha ?
  fr: Les feuilles tendres d’un arbre du sud-est du Nigeria. On les déchire à la main et on les ajoute à la fin de la soupe.
  en: The tender leaves of a tree from south-eastern Nigeria. They are torn by hand and added to soup at the end.

utazi:
  questions:
    - What is utazi?
    - C’est quoi l’utazi ?
  fr: Une feuille amère du sud-est du Nigeria, qu’on émince en très petite quantité sur le nkwobi ou dans les soupes.
  en: A bitter leaf from south-eastern Nigeria, sliced in very small amounts over nkwobi or into soups.

amaranth_leaves:
  questions:
    - C’est quoi les feuilles d’amarante ?
    - What are amaranth leaves?
    - Is terere the same as mchicha?
  fr: Un légume-feuille doux, appelé aussi folong, biteku-teku, mchicha ou efo tete. Il se cuit en quelques minutes, comme l’épinard.
  en: A mild leafy green, also called folong, biteku-teku, mchicha or efo tete. It cooks in a few minutes, like spinach.

nightshade_leaves:
  questions:
    - What is managu?
    - C’est quoi la morelle ?
  fr: "Les feuilles un peu amères de la morelle africaine cultivée. Faites-les toujours bouillir, et ne cueillez pas de morelle sauvage : certaines sont toxiques."
  en: "The slightly bitter leaves of cultivated African nightshade. Always boil them, and don’t pick wild nightshade: some kinds are toxic."

taro_leaves:
  questions:
    - What is kontomire?
    - C’est quoi les feuilles de taro ?
  fr: "Les grandes feuilles du taro ou du macabo. Crues, elles irritent la gorge : cuisez-les au moins 30 min, davantage si elles grattent encore."
  en: "The large leaves of taro or cocoyam. Raw, they irritate the throat: cook them for at least 30 min, longer if they still itch."

kinkeliba:
  questions:
    - C’est quoi le kinkéliba ?
    - What is kinkeliba?
  fr: Un arbuste du Sahel dont les feuilles séchées se boivent en tisane, souvent au petit-déjeuner.
  en: A Sahel shrub whose dried leaves are brewed as a herbal tea, often at breakfast.

yam_flour:
  questions:
    - What is elubo?
    - C’est quoi la farine d’igname ?
  fr: De l’igname séchée puis moulue. Celle de cossettes brunit à la cuisson et donne l’amala ou le télibo.
  en: Yam that is dried and milled. The kind made from dried slices turns brown when cooked and makes amala or télibo.

millet_pellets:
  questions:
    - C’est quoi l’araw ?
    - What is millet couscous?
  fr: "De la farine de mil roulée en grains : fins pour le thiéré, plus gros pour l’araw des bouillies."
  en: "Millet flour rolled into grains: fine for thiéré, larger for the araw used in porridge."

palm_wine:
  questions:
    - C’est quoi le vin de palme ?
    - What is palm wine?
  fr: La sève fermentée du palmier. Douce au début, elle devient plus acide et plus alcoolisée en quelques heures.
  en: The fermented sap of the palm tree. Sweet at first, it grows sourer and more alcoholic within hours.

soured_milk:
  questions:
    - C’est quoi le lait caillé ?
    - Différence entre lait caillé et yaourt
    - What is lben?
  fr: "Du lait fermenté, acidulé et souvent plus fluide que le yaourt : sow, kossam, raïb, mala ou amasi. Le lben est ce qui reste après l’avoir baratté."
  en: "Fermented milk, tangy and often thinner than yoghurt: sow, kossam, raïb, mala or amasi. Lben is what remains after churning it."

gari_or_attieke:
  questions:
    - Différence entre gari et attiéké
    - Is gari the same as attiéké?
  fr: Tous deux sont du manioc râpé et fermenté. Le gari est grillé à sec ; l’attiéké est cuit à la vapeur et reste moelleux.
  en: Both are grated, fermented cassava. Gari is dry-roasted; attiéké is steamed and stays moist.

gari_colours:
  questions:
    - Difference between yellow and white gari
    - Différence entre gari jaune et blanc
  fr: Le jaune est le plus souvent grillé avec de l’huile de palme. Le blanc n’en a pas, et il est souvent plus acide. Ils s’utilisent de la même façon.
  en: Yellow gari is usually roasted with palm oil. White gari has none and is often sourer. They are used the same way.

goat_or_mutton:
  questions:
    - Différence entre chèvre et mouton
    - Difference between goat and lamb
  fr: La chèvre est plus maigre et plus ferme, et mijote plus longtemps. Le mouton est plus gras ; l’agneau, plus tendre.
  en: Goat is leaner and firmer, and needs longer simmering. Mutton is fattier; lamb is more tender.

jollof_styles:
  questions:
    - Difference between Nigerian and Ghanaian jollof
    - Différence entre jollof et thieb
    - Difference between Ghana and Naija jollof
  fr: Le jollof nigérian se fait surtout au riz étuvé, le ghanéen au riz parfumé. Le thiéb sénégalais prend du riz brisé, cuit dans un bouillon de poisson et de légumes.
  en: Nigerian jollof mostly uses parboiled rice, Ghanaian a fragrant rice. Senegalese thieb uses broken rice, cooked in a broth of fish and vegetables.

harira_or_chorba:
  questions:
    - Différence entre harira et chorba
    - Is harira the same as chorba?
  fr: La harira est liée à la farine et riche en légumes secs. La chorba est un bouillon plus clair, au frik ou aux vermicelles.
  en: Harira is thickened with flour and rich in pulses. Chorba is a thinner broth, with freekeh or vermicelli.

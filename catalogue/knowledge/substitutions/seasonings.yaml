replace_chilli:
  questions:
    - Remplacer le piment
    - Can I leave out the chilli?
    - Can I skip the chilli?
    - Se passer de piment
  fr: "Vous pouvez simplement l’omettre : la cuisson ne change pas, le plat sera juste plus doux. Du paprika doux ou du poivron garde la couleur et le parfum, et un peu de gingembre donne du relief."
  en: "You can simply leave it out: the cooking is the same, and the dish is just milder. Sweet paprika or bell pepper keeps the colour and aroma, and a little ginger adds warmth."
  options:
    - fr: Pour garder du feu, ajoutez du piment en poudre, pincée par pincée.
      en: To keep some heat, add chilli powder a pinch at a time.

replace_scotch_bonnet:
  questions:
    - Remplacer le piment antillais
    - Chilli powder instead of scotch bonnet
  fr: Le habanero est son équivalent direct. Sinon, comptez 2 ou 3 piments oiseaux, ou la moitié d’une petite cuillère de piment en poudre, puis goûtez. Vous pouvez aussi l’omettre.
  en: A habanero is a direct match. Otherwise use 2 or 3 bird’s eye chillies, or half a teaspoon of chilli powder, then taste. You can also leave it out.

replace_potash:
  questions:
    - Remplacer la potasse
    - Bicarbonate instead of potash
    - Can I leave out the potash?
    - Substitute for potash in ewedu
  fr: "Vous pouvez presque toujours vous en passer : les haricots cuiront un peu plus longtemps, et le gombo ou la corète filent mieux hachés fin. Seules les sauces émulsionnées, comme celle de l’achu ou du nkwobi, ont besoin d’un produit alcalin."
  en: "You can nearly always do without it: beans just take a little longer, and okra or jute leaves draw better when finely chopped. Only emulsified sauces, as in achu or nkwobi, need something alkaline."
  options:
    - fr: Une pincée de bicarbonate alimentaire joue le même rôle.
      en: A pinch of bicarbonate of soda does the same job.

replace_sorghum_leaves:
  questions:
    - Remplacer les feuilles de sorgho
    - Waakye without sorghum leaves
  fr: "Omettez-les : elles donnent surtout la couleur, et le waakye sera plus pâle mais aussi bon. Cuisez le riz dans l’eau des haricots pour le teinter."
  en: "Leave them out: they mostly give colour, and the waakye will be paler but just as good. Cook the rice in the water from the beans to tint it."
  options:
    - fr: La moitié d’une petite cuillère de bicarbonate dans la marmite le fonce davantage.
      en: Half a teaspoon of bicarbonate of soda in the pot darkens it further.

replace_garlic:
  questions:
    - Remplacer l’ail
    - Garlic powder instead of garlic
    - Garlic powder instead of fresh
    - Can I leave out the garlic?
  fr: Vous pouvez l’omettre, ou mettre un peu plus d’oignon ou d’échalote. Le plat sera un peu moins parfumé.
  en: You can leave it out, or use a little more onion or shallot. The dish will be slightly less fragrant.
  options:
    - fr: Le quart d’une petite cuillère d’ail en poudre vaut une gousse, à ajouter avec le liquide.
      en: A quarter of a teaspoon of garlic powder, added with the liquid, stands in for each segment.

replace_ginger:
  questions:
    - Remplacer le gingembre
    - Ground ginger instead of fresh
    - Dried ginger instead of fresh ginger
  fr: Dans une sauce ou une marinade, vous pouvez l’omettre et poivrer un peu plus. Dans un jus, rien ne donne vraiment le même goût.
  en: In a stew or marinade you can leave it out and add a little more black pepper. In a drink, nothing really gives the same taste.
  options:
    - fr: La moitié d’une petite cuillère de gingembre moulu vaut environ 1 cuillère à soupe de frais râpé.
      en: Half a teaspoon of ground ginger equals about 1 tablespoon of freshly grated.

replace_soumbala:
  questions:
    - Remplacer le soumbala
    - Can I leave out the iru?
    - Miso instead of iru
  fr: "Vous pouvez l’omettre : la sauce sera moins profonde, donc faites bien dorer l’oignon. Des champignons séchés moulus rendent un peu de ce goût."
  en: "You can leave it out: the soup will have less depth, so brown the onion well. Ground dried mushrooms bring back some of that taste."
  options:
    - fr: Une pointe d’ogiri s’en approche le plus.
      en: A dab of ogiri comes closest.
    - fr: Une cuillerée de miso ou de sauce soja dépanne, en salant moins.
      en: A spoonful of miso or soy sauce will do, with less seasoning.

replace_crayfish:
  questions:
    - Substitute for crayfish
    - Remplacer la poudre de crevettes
    - Can I leave out the crayfish?
  fr: "Vous pouvez l’omettre : cet ingrédient assaisonne, sans changer la cuisson. La même quantité de champignons séchés moulus donne de la profondeur."
  en: "You can leave it out: it seasons the dish and does not change the cooking. The same amount of ground dried mushrooms gives depth."
  options:
    - fr: Une cuillerée de soumbala convient aussi.
      en: A spoonful of iru also works.
    - fr: Un peu de poisson fumé pilé s’en approche le plus.
      en: A little pounded smoked fish comes closest.

replace_guedj:
  questions:
    - Remplacer le guedj
    - Can I leave out the momoni?
  fr: "Le plat se fait très bien sans : il sera seulement moins corsé. Goûtez l’assaisonnement à la fin."
  en: The dish works well without it, and is only less pungent. Check the seasoning at the end.
  options:
    - fr: Une cuillerée de nuoc-mâm donne un goût proche.
      en: A spoonful of fish sauce gives a similar taste.
    - fr: Le soumbala apporte aussi une note fermentée.
      en: Iru also brings a fermented note.

replace_yet:
  questions:
    - Remplacer le yet
    - Can I leave out the yeet?
  fr: "Omettez-le sans crainte : il parfume la sauce, mais ne change pas la cuisson. Beaucoup de familles s’en passent."
  en: "You can safely leave it out: it flavours the sauce but does not change the cooking. Many families do without it."
  options:
    - fr: Un peu de guedj ou de nuoc-mâm compense.
      en: A little guedj or fish sauce makes up for it.
    - fr: Le soumbala apporte aussi une note fermentée.
      en: Iru also brings a fermented note.

replace_mustard:
  questions:
    - Remplacer la moutarde
    - Can I leave out the mustard?
    - Yassa sans moutarde
  fr: Vous pouvez l’omettre, même dans un yassa. Pour 1 cuillère à soupe, ajoutez 1 petite cuillère de vinaigre ou de citron et un peu de poivre.
  en: You can leave it out, even in yassa. For 1 tablespoon, add 1 teaspoon of vinegar or lemon and a little black pepper.

replace_lemon:
  questions:
    - Remplacer le citron
    - Vinegar instead of lemon
  fr: Dans une sauce ou une marinade, prenez moitié moins de vinaigre, puis goûtez. Dans une boisson ou un dessert, préférez l’orange ou le tamarin.
  en: In a sauce or marinade, use half as much vinegar, then taste. In a drink or dessert, orange or tamarind is better.
  options:
    - fr: Citron vert et citron jaune s’échangent à volume égal.
      en: Lime and lemon swap in equal amounts.

replace_vinegar:
  questions:
    - Remplacer le vinaigre
    - Can I leave out the vinegar?
  fr: "Prenez autant de jus de citron, et un peu plus si le plat manque d’acidité. Pour des conserves, ne le remplacez pas : c’est son acidité qui les protège."
  en: "Use the same amount of lemon juice, and a little more if the dish lacks sharpness. Don’t replace it in pickles for keeping: its acidity is what preserves them."

replace_bay_leaf:
  questions:
    - Remplacer le laurier
    - Can I leave out the bay leaf?
  fr: "Omettez-le : la différence est légère. Une pincée de thym ou d’origan donne un parfum voisin."
  en: "Leave it out: the difference is slight. A pinch of thyme or oregano gives a similar scent."

replace_coriander:
  questions:
    - Remplacer la coriandre
    - Parsley instead of coriander
    - Can I leave out the coriander?
  fr: Fraîche, remplacez-la par autant de persil, ou omettez-la. Moulue, prenez moitié moins de cumin ou de carvi.
  en: If it is fresh, use as much parsley, or leave it out. If it is ground, use half as much cumin or caraway.

replace_celery:
  questions:
    - Remplacer le céleri
    - Can I leave out the celery?
  fr: Prenez du persil avec ses tiges, du poireau ou un peu de fenouil. Comme il sert surtout à parfumer, vous pouvez aussi l’omettre.
  en: Use parsley with its stalks, leek or a little fennel. As it is mostly there for flavour, you can also leave it out.

replace_nutmeg:
  questions:
    - Remplacer la muscade
    - Can I leave out the nutmeg?
  fr: "Vous pouvez l’omettre : elle ne fait que parfumer. Une pincée de cannelle la remplace, ou de la vanille dans une pâte sucrée."
  en: "You can leave it out: it is only there for scent. A pinch of cinnamon replaces it, or vanilla in a sweet batter."

replace_cardamom:
  questions:
    - Remplacer la cardamome
    - Can I skip the cardamom?
  fr: "Vous pouvez l’omettre : seul le parfum change. Sinon, mettez autant de cannelle, avec une pointe de gingembre ou de muscade."
  en: "You can leave it out: only the scent changes. Otherwise use as much cinnamon, with a touch of ginger or nutmeg."

replace_curry_powder:
  questions:
    - Remplacer le curry
    - Substitute for curry powder
  fr: Mélangez 2 parts de coriandre moulue, 1 de cumin et 1 de curcuma, avec un peu de gingembre. Le garam masala convient aussi, en plus petite quantité.
  en: Mix 2 parts ground coriander, 1 of cumin and 1 of turmeric, with a little ginger. Garam masala also works, in a smaller amount.

replace_pepper_soup_spice:
  questions:
    - Substitute for pepper soup spice
    - Remplacer les épices à pepper soup
  fr: Mélangez du poivre noir et du gingembre, avec un peu de muscade et de girofle. Si vous avez du pèbè ou du poivre de Selim, le goût sera plus proche.
  en: Mix black pepper and ginger, with a little nutmeg and cloves. If you have ehuru or uda, the taste will be closer.

replace_vanilla:
  questions:
    - Remplacer la vanille
    - Vanilla sugar instead of vanilla extract
  fr: Vous pouvez l’omettre, ou parfumer à la cannelle, à la muscade ou au zeste d’orange. La texture ne change pas.
  en: You can leave it out, or flavour with cinnamon, nutmeg or orange zest. The texture stays the same.
  options:
    - fr: Un sachet de sucre vanillé vaut environ 1 petite cuillère d’extrait.
      en: A sachet of vanilla sugar equals about 1 teaspoon of extract.

replace_orange_blossom:
  questions:
    - Remplacer la fleur d’oranger
    - Rose water instead of orange blossom water
  fr: Prenez du zeste d’orange, un peu de vanille ou moitié moins d’eau de rose. Si elle mouille une pâte, complétez avec de l’eau.
  en: Use orange zest, a little vanilla or half as much rose water. If it moistens a dough, make up the amount with water.

replace_mayonnaise:
  questions:
    - Remplacer la mayonnaise
    - Yoghurt instead of mayonnaise
  fr: Dans une salade, une vinaigrette à l’huile et au citron suffit. Dans un sandwich, l’avocat écrasé donne le même moelleux.
  en: In a salad, a dressing of oil and lemon is enough. In a sandwich, mashed avocado is just as creamy.
  options:
    - fr: Un yaourt épais, avec un peu de moutarde, s’emploie à volume égal.
      en: Thick yoghurt with a little mustard works in the same amount.

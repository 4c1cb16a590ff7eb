meat_boil_first:
  questions:
    - Do I boil chicken before frying?
    - Boil meat before frying
    - Faut-il précuire le poulet ?
    - Do I boil first or fry first?
    - Bouillir d’abord la viande avant de la griller
    - Bouillir d’abord le poulet avant de le braiser
    - Boil meat first before grilling
    - Faut-il bouillir la viande avant de la griller ?
  fr: "Précuisez les morceaux fermes : mijotez-les avec des aromates et peu d’eau jusqu’à ce qu’ils soient tendres, séchez-les, puis dorez-les aussitôt. Les morceaux tendres peuvent s’en passer, pourvu qu’ils cuisent à cœur. Gardez le jus de cuisson pour la sauce."
  en: "Boil first if the pieces are tough: simmer them with aromatics and little water until tender, dry them, then brown them straight away. Tender pieces can skip it, as long as they cook through. Keep the cooking liquid for the sauce."

chicken_fry:
  questions:
    - How long to fry chicken?
    - Comment frire le poulet ?
  fr: Dans une huile à 170 °C, comptez 10 min pour des ailes crues et 15 à 18 min pour des pilons ou des cuisses, jusqu’à 74 °C à cœur. Déjà cuits à l’eau, les morceaux dorent en 5 min.
  en: In oil at 170 °C, allow 10 min for raw wings and 15 to 18 min for drumsticks or thighs, to 74 °C inside. Pieces that are already boiled brown in 5 min.

chicken_grill:
  questions:
    - Combien de temps braiser le poulet ?
    - How do I grill chicken?
  fr: Comptez 35 à 45 min pour des cuisses et environ 1 h pour un poulet ouvert à plat, sur des braises moyennes. Entaillez jusqu’à l’os et retournez souvent, loin des flammes. Il doit atteindre 74 °C à cœur.
  en: Allow 35 to 45 min for legs and about 1 h for a flattened whole chicken, over medium embers. Slash it to the bone and turn it often, away from flames. It must reach 74 °C inside.

chicken_wings:
  questions:
    - Chicken wings in the oven
    - Temps de cuisson des ailes de poulet
    - How long for chicken wings in the oven?
  fr: Comptez 40 à 45 min au four à 200 °C, en les retournant une fois, jusqu’à 74 °C à cœur. Séchez-les bien et espacez-les pour que la peau croustille.
  en: Allow 40 to 45 min in the oven at 200 °C, turning once, to 74 °C inside. Dry them well and space them out so that the skin crisps.

chicken_breast:
  questions:
    - Comment cuire le blanc de poulet ?
    - Breast dries out
    - How long to cook chicken breast?
    - Escalopes sèches
    - Escalopes de dinde sèches
  fr: Aplatissez la chair à 2 cm et cuisez-la à feu moyen, 5 à 7 min par face. Arrêtez dès 74 °C à cœur et laissez reposer 5 min. En sauce, ajoutez les dés pour les 15 dernières minutes seulement.
  en: Flatten it to 2 cm and cook on medium heat for 5 to 7 min a side. Stop as soon as it reaches 74 °C inside and rest it for 5 min. In a sauce, add the diced pieces for the last 15 minutes only.

chicken_pluck:
  questions:
    - Comment plumer ?
    - Plumer un poulet
    - How do I pluck a chicken?
    - Water temperature for plucking
    - Vider un poulet
    - Remove chicken feathers
  fr: "Plongez la volaille abattue environ 1 min dans une eau à 60 à 65 °C : bouillante, elle déchire la peau. Plumez aussitôt, flambez le duvet, puis videz sans rien percer, surtout pas le fiel. Cuisez ou mettez au froid sans attendre, et savonnez mains et ustensiles."
  en: "Dip the slaughtered bird in water at 60 to 65 °C for about 1 min: boiling water tears the skin. Pluck at once, singe off the down, then gut it without piercing anything, above all the gall. Cook or chill it promptly, and wash hands and tools with soap."

turkey_pieces:
  questions:
    - How long to boil turkey wings?
    - Soften turkey
    - Cuire des morceaux de dinde
  fr: Laissez frémir les morceaux à couvert 45 à 60 min avec des aromates, jusqu’à ce qu’ils soient tendres et à 74 °C à cœur. Séchez-les, puis dorez-les à la poêle ou 15 min au four à 220 °C.
  en: Simmer the pieces covered with aromatics for 45 to 60 min, until tender and 74 °C inside. Dry them, then brown them in a pan or for 15 min in the oven at 220 °C.

smoked_meat_prepare:
  questions:
    - How do I cook smoked turkey?
    - Comment cuire le poulet fumé ?
    - Laver la viande fumée
    - Soften smoked meat
    - Cuire la viande fumée
  fr: "Faites tremper les morceaux 15 min dans l’eau chaude, grattez la suie et rincez. Laissez-les ensuite mijoter 30 à 60 min, selon leur fermeté : fumé ne veut pas dire cuit. Goûtez avant de saler."
  en: "Soak the pieces in hot water for 15 min, scrape off any soot and rinse. Then simmer them for 30 to 60 min, depending on how firm they are: smoked does not mean cooked. Taste before salting."

pork_cook:
  questions:
    - Combien de temps cuire le porc ?
    - How do I cook pork?
    - Porc au four
  fr: Comptez 5 à 6 min par face pour des côtes, 60 à 90 min pour des morceaux en sauce et environ 1 h par kilo pour un rôti à 180 °C. Le porc doit atteindre 71 °C à cœur.
  en: Allow 5 to 6 min a side for chops, 60 to 90 min for pieces in a stew and about 1 h a kilo for a roast at 180 °C. Pork must reach 71 °C inside.

ribs_cook:
  questions:
    - How do I cook pork ribs?
    - Travers de porc au four
    - Tender ribs
    - How long to cook ribs?
  fr: Cuisez-les couverts, 2 à 3 h au four à 150 °C, jusqu’à ce que la chair se rétracte sur l’os. Badigeonnez ensuite de sauce et dorez 10 min sous le gril ou sur la braise.
  en: Cook them covered in the oven at 150 °C for 2 to 3 h, until the flesh draws back from the bone. Then brush with sauce and brown for 10 min under the grill or over embers.

rabbit_cook:
  questions:
    - Comment cuire le lapin ?
    - How long to cook rabbit?
  fr: "Dorez les morceaux, puis mijotez-les à couvert 45 à 60 min, jusqu’à ce que la chair quitte l’os. Elle est maigre : gardez un feu doux et assez de sauce."
  en: Brown the pieces, then simmer them covered for 45 to 60 min, until the flesh leaves the bone. It is lean, so keep the heat low and use enough sauce.

duck_cook:
  questions:
    - Comment cuire un canard ?
    - How long to cook duck?
    - Enlever l’odeur forte du canard
  fr: Ôtez le croupion, qui sent fort, piquez la peau et dorez côté peau pour faire fondre le gras. Mijotez ensuite 90 min environ, ou rôtissez 45 min par kilo à 180 °C, jusqu’à 74 °C à cœur.
  en: Cut off the tail, which smells strong, prick the skin and brown it skin side down to melt the fat. Then simmer for about 90 min, or roast for 45 min a kilo at 180 °C, to 74 °C inside.

game_cook:
  questions:
    - Gamey taste
    - Kudu dries out
    - Comment cuire le gibier ?
    - How do I cook venison?
  fr: "Cette chair est très maigre : faites-la mariner une nuit au frigo, puis mijoter 2 à 3 h à couvert, jusqu’à cuisson complète. Retirez d’abord le gras et les membranes, qui portent le goût fort."
  en: "It is very lean: marinate it overnight in the fridge, then simmer it covered for 2 to 3 h, until fully cooked. Trim off the fat and membranes first, as they carry the strong taste."

mince_cook:
  questions:
    - How to cook minced meat
    - Temps de cuisson de la viande hachée
    - My mince is watery
  fr: Étalez la viande hachée dans une poêle très chaude, laissez dorer 3 min, puis émiettez-la. Poursuivez 5 à 8 min à découvert, jusqu’à ce que le jus soit évaporé et qu’elle soit cuite à cœur, à 71 °C, ou 74 °C si elle vient d’une volaille.
  en: Spread the mince in a very hot pan, let it brown for 3 min, then break it up. Carry on uncovered for 5 to 8 min, until the juices have gone and it is cooked through, to 71 °C, or 74 °C if it is poultry.

sausages_cook:
  questions:
    - Comment cuire les merguez ?
    - How long to cook sausages?
    - Boerewors bursts
    - Sausages burst
    - Faut-il piquer les merguez ?
    - How do I braai boerewors?
    - Griller les merguez
    - Boerewors keeps bursting on the fire
  fr: Cuisez-les à chaleur moyenne, 10 à 12 min pour les fines et 15 à 20 min pour les grosses, jusqu’à cuisson à cœur. Ne les piquez pas et tournez-les avec une pince. C’est le feu trop vif qui les fait éclater.
  en: Cook them over medium heat, 10 to 12 min for thin ones and 15 to 20 min for thick, until cooked through. Don’t prick them, and turn them with tongs. Too fierce a heat is what bursts them.

head_clean:
  questions:
    - How do I clean goat head?
    - Nettoyer une tête de mouton
    - Il reste des poils
    - How do I get the hair off?
    - Nettoyer les pattes de bœuf
    - Clean cow foot
    - Enlever les poils
    - Cuire une tête de mouton
  fr: Dehors, brûlez les poils sur une flamme de gaz ou de bois, jamais de pneu ni de plastique. Grattez au couteau, brossez à l’eau chaude dans tous les plis et rincez les éclats d’os. Faites bouillir 10 min, jetez l’eau, puis mijotez 2 à 3 h.
  en: Outdoors, singe the hair over a gas or wood flame, never burning tyres or plastic. Scrape with a knife, scrub every fold with hot water and rinse away bone splinters. Boil for 10 min, discard the water, then simmer for 2 to 3 h.

tongue_cook:
  questions:
    - Cuire la langue de bœuf
    - How long to cook ox tongue?
  fr: Laissez-la frémir environ 3 h avec des aromates, ou 1 h sous pression. Pelez-la encore tiède, puis tranchez-la et réchauffez-la dans la sauce.
  en: Simmer it with aromatics for about 3 h, or 1 h under pressure. Peel it while still warm, then slice it and reheat it in the sauce.

spice_rub:
  questions:
    - Make suya spice stick to the meat
    - Faire adhérer les épices à la viande
    - How do I use a dry rub?
  fr: Épongez les morceaux, huilez-les légèrement, puis pressez-les dans les épices. Laissez 1 h au frigo avant de griller. Pour saupoudrer à table, gardez à part des épices qui n’ont pas touché le cru.
  en: Pat the pieces dry, oil them lightly, then press them into the spices. Leave for 1 h in the fridge before grilling. For sprinkling at the table, keep back some that has touched nothing raw.

glaze_timing:
  questions:
    - When should the sticky sauce go on the grill?
    - Quand badigeonner la grillade ?
    - When do I baste?
    - When do I add the glaze?
  fr: "Badigeonnez une sauce sucrée dans les 5 à 10 dernières minutes : plus tôt, elle brûle. Prenez une part de sauce qui n’a pas touché le cru."
  en: "Brush on a sweet sauce in the last 5 to 10 minutes: any earlier and it burns. Use a portion of sauce that has touched nothing raw."

fish_parcel:
  questions:
    - How to cook fish in foil
    - Poisson à la vapeur
    - Poisson en papillote
    - Cook fish in banana leaves
  fr: Enfermez le poisson assaisonné avec des aromates et un filet d’huile. Au four à 200 °C ou à la vapeur, comptez 15 min pour des filets et 30 min pour un poisson entier moyen. La chair doit être opaque ; gare à la vapeur en ouvrant.
  en: Seal the seasoned fish with aromatics and a drizzle of oil. In the oven at 200 °C or over steam, allow 15 min for fillets and 30 min for a medium whole fish. The flesh should be opaque; mind the steam as you open it.

fish_stock:
  questions:
    - Comment faire un fumet ?
    - Stock from fish heads
    - Bouillon avec des arêtes de poisson
  fr: Ôtez les ouïes, rincez têtes et arêtes, puis couvrez-les d’eau froide avec un oignon. Laissez frémir 20 à 30 min seulement, en écumant, et filtrez finement.
  en: Remove the gills, rinse the heads and bones, then cover them with cold water and add an onion. Simmer for only 20 to 30 min, skimming, and strain finely.

fish_bones_sauce:
  questions:
    - Éviter les arêtes dans la sauce
    - Fish bones in my soup
    - Picking the bones out
    - Être sûre qu’il ne reste aucune arête
  fr: "Cuisez le poisson à part, filtrez son jus dans la sauce, puis émiettez la chair entre vos doigts avant de l’ajouter. Vérifiez une seconde fois pour un enfant : une cuisson ordinaire ne fait pas fondre les arêtes."
  en: "Cook the fish separately, strain its liquid into the sauce, then flake the flesh between your fingers before adding it. Check a second time for a child: ordinary cooking does not dissolve bones."

sardines_prepare:
  questions:
    - Griller des sardines
    - How do I clean sardines?
    - How long to grill sardines?
  fr: Écaillez-les avec le pouce, videz-les, rincez et séchez. Huilées et salées, elles grillent en 3 à 4 min par face sur des braises vives.
  en: Rub off the scales with your thumb, gut them, rinse and dry. Oiled and salted, they grill in 3 to 4 min a side over hot embers.

lobster_cook:
  questions:
    - How long to cook lobster?
    - Comment griller la langouste ?
  fr: Comptez 10 à 12 min à l’eau bouillante salée pour 500 g, et 5 min de plus par 500 g supplémentaires. Fendue en deux, elle grille dans le même temps. La chair doit être blanche et opaque.
  en: Allow 10 to 12 min in boiling salted water for 500 g, and 5 min more for each further 500 g. Split in half, it grills in the same time. The flesh should be white and opaque.

mussels_cook:
  questions:
    - Comment cuire les moules ?
    - How long to cook clams?
    - How long to cook mussels?
  fr: Cuisez-les 5 à 8 min à feu vif, à couvert, avec un fond d’eau, en secouant la marmite. Jetez avant cuisson celles qui ne se referment pas quand on les tapote, et après, celles qui restent fermées.
  en: Cook them covered on high heat with a splash of water for 5 to 8 min, shaking the pot. Beforehand, discard any that don’t close when tapped, and afterwards any that stay shut.

egg_cracks:
  questions:
    - My eggs crack when boiling
    - Les œufs éclatent dans l’eau
  fr: Déposez-les à la cuillère dans une eau qui frémit seulement, en une seule couche. S’ils sortent du frigo, passez-les d’abord sous l’eau tiède. Un œuf fendu pendant la cuisson reste bon.
  en: Lower them on a spoon into water that is only simmering, in a single layer. If they are fridge-cold, run them under warm water first. An egg that cracks while cooking is fine to eat.

egg_green_ring:
  questions:
    - Green ring round the yolk
    - Cercle vert autour du jaune d’œuf
  fr: "C’est sans danger : l’œuf a seulement trop cuit. Arrêtez à 10 min et plongez-le aussitôt dans l’eau froide."
  en: "It is harmless: the egg has just cooked too long. Stop at 10 min and put it straight into cold water."

egg_in_sauce:
  questions:
    - Les œufs disparaissent dans la sauce
    - When do I add eggs to the sauce?
    - Cuire les œufs dans la sauce
  fr: Faites d’abord réduire la sauce, puis cassez les œufs dans de petits creux. Couvrez et laissez prendre 5 à 8 min à feu doux, sans remuer.
  en: Reduce the sauce first, then crack the eggs into small hollows. Cover and let them set on low heat for 5 to 8 min, without stirring.

egg_temper:
  questions:
    - L’œuf a fait des filaments
    - Egg curdled in my soup
    - Lier une soupe à l’œuf
    - How do I temper eggs?
  fr: Battez l’œuf dans un bol, ajoutez peu à peu une louche de liquide chaud, puis reversez en remuant. Laissez épaissir à feu très doux, sans bouillir. Des filaments déjà formés se mangent très bien, ou se retirent à la passoire.
  en: Beat the egg in a bowl, gradually add a ladle of hot liquid, then stir it back in. Let it thicken on very low heat, without boiling. Threads that have already formed are fine to eat, or can be strained out.

meat_grill:
  questions:
    - Comment griller la viande ?
    - How long to grill goat meat?
    - How long to grill beef?
    - Griller des côtelettes d’agneau
    - Combien de temps griller le mouton ?
    - Griller de la viande
  fr: Sur des braises sans flamme, comptez 4 à 5 min par face pour des côtelettes ou des tranches, jusqu’à 63 °C à cœur ou plus. Les gros morceaux à l’os demandent 60 à 90 min à chaleur douce, en les tournant souvent. Le porc et la viande hachée doivent atteindre 71 °C, la volaille 74 °C.
  en: Over embers with no flame, allow 4 to 5 min a side for chops or slices, to 63 °C or more inside. Large pieces on the bone need 60 to 90 min on gentle heat, turned often. Pork and mince must reach 71 °C, and poultry 74 °C.

beef_roast:
  questions:
    - Combien de temps pour un rôti de bœuf ?
    - Beef in the oven
    - Cuire la viande au four
  fr: À 180 °C, comptez environ 50 à 60 min par kilo pour un morceau tendre, jusqu’à 63 °C à cœur ou plus, puis 15 min de repos. Un morceau ferme cuit plutôt couvert, avec un verre d’eau, 3 h à 160 °C. Le porc doit atteindre 71 °C, la volaille 74 °C.
  en: At 180 °C, allow about 50 to 60 min a kilo for a tender cut, to 63 °C or more inside, then rest it for 15 min. A tough cut is better covered, with a glass of water, for 3 h at 160 °C. Pork must reach 71 °C, and poultry 74 °C.

cooking_spoiled_food:
  questions:
    - Even if I cook it well?
    - Even if I boil it?
    - Even if I fry it hot?
    - Even if I heat it?
    - Even if I reheat it?
    - Does cooking kill it?
    - Doesn’t roasting kill it?
    - Does boiling kill the germs?
    - Does heat kill bacteria?
    - Does cooking kill mould?
    - La cuisson tue les microbes ?
    - La chaleur tue les bactéries ?
    - Et si je la refais bouillir ?
    - Même en faisant bouillir ?
    - Même si je le cuis à fond ?
    - Et si je le recuis ?
    - Even if I cook the meat well?
  fr: La cuisson ne sauve pas un aliment gâté, moisi ou resté trop longtemps dehors. Elle tue la plupart des microbes à 74 °C, mais certaines de leurs toxines résistent à l’ébullition comme à la friture. Dans le doute, jetez.
  en: Cooking won’t rescue food that is spoiled, mouldy or was left out too long. It kills most germs at 74 °C, but some of their toxins survive both boiling and frying. If in doubt, throw it away.

smells_fine:
  questions:
    - It smells fine
    - It looks fine
    - It tastes fine
    - It looks and tastes normal
    - It smells normal
    - There is no smell, is it safe?
    - Ça ne sent rien
    - Ça n’a pas d’odeur
    - Aucune odeur
    - Ça a l’air normal
    - Goûter pour vérifier
  fr: "Cela ne prouve rien : les microbes qui rendent malade ne changent souvent ni l’odeur, ni l’aspect, ni le goût. Fiez-vous plutôt au temps passé. Jetez un aliment périssable resté plus de 2 h dehors ou dont la date limite est passée, et un reste après 3 jours au frigo."
  en: "That proves nothing: the germs that make you ill often don’t change the smell, look or taste. Go by time instead. Discard perishable food that was out for over 2 hours or is past its use-by date, and leftovers after 3 days in the fridge."

spoilage_signs:
  questions:
    - Signs that it has gone off
    - Les signes qu’un aliment est gâté
    - How can I tell if the jar has gone off?
    - Not sure if it has gone off
    - Is it still safe to eat?
    - Why does it smell sour?
  fr: Jetez sans goûter s’il y a une odeur inhabituelle, une surface gluante, des bulles, du moisi ou un emballage gonflé. Même sans ces signes, un plat cuit ne tient que 3 jours au frigo, et le riz 24 h. Un produit frais ne se mange pas après sa date limite de consommation.
  en: Discard it without tasting if there is an unusual smell, slime, bubbles, mould or a swollen pack. Even without those signs, a cooked dish keeps for only 3 days in the fridge, and rice for 24 hours. Don’t eat fresh food after its use-by date.

old_leftovers:
  questions:
    - Une sauce de quatre jours
    - Une sauce de cinq jours
    - Au frigo depuis une semaine
    - Au frigo depuis 5 jours
    - La sauce de lundi est encore bonne ?
    - La sauce de dimanche est encore bonne ?
    - It has been in the fridge for a week
    - Stew from Monday, still ok?
    - It is from Sunday, still ok?
    - It is from Saturday, still ok?
    - I cooked it 5 days ago
    - Au frigo depuis jeudi, encore bon ?
    - Au frigo depuis vendredi, encore bon ?
    - Au frigo depuis la semaine dernière
  fr: Au-delà de 3 jours au frigo, jetez un plat cuit, même s’il sent bon. La limite est de 2 jours pour le poisson et de 24 h pour le riz. La prochaine fois, congelez le surplus dès le jour de la cuisson.
  en: After more than 3 days in the fridge, throw a cooked dish away, even if it smells fine. The limit is 2 days for fish and 24 hours for rice. Next time, freeze the extra on the day you cook it.

ate_spoiled_food:
  questions:
    - We already ate some
    - We ate it, will we be sick?
    - I ate spoiled food
    - I ate mouldy bread
    - I ate undercooked chicken
    - Signs of food poisoning
    - Food poisoning symptoms
    - Intoxication alimentaire
    - Symptômes d’une intoxication
    - J’ai mangé une sauce gâtée, que faire si je suis malade ?
    - J’en ai avalé, c’est grave ?
    - Mon enfant a mangé du pain moisi
  fr: "Souvent il ne se passe rien, mais surveillez vomissements, diarrhée et fièvre pendant quelques jours. Ne faites vomir personne ; en cas de symptômes, faites boire de l’eau ou une solution de réhydratation. Consultez vite s’il y a du sang, une forte fièvre ou des vomissements répétés, et pour un bébé, une femme enceinte ou une personne fragile. Vue trouble, mal à avaler ou à respirer : appelez les secours."
  en: Often nothing happens, but watch for vomiting, diarrhoea and fever over the next few days. Don’t make anyone vomit; if symptoms start, give water or rehydration solution. See a doctor quickly if there is blood, a high fever or repeated vomiting, and for a baby, a pregnant woman or anyone frail. With blurred vision or trouble swallowing or breathing, call emergency services.

daily_reboiling:
  questions:
    - Keep soup by boiling it every day
    - Reheat it morning and evening
    - Warm soup daily
    - Faire bouillir matin et soir
    - Réchauffer matin et soir
    - Réchauffer la sauce chaque jour sans frigo
  fr: "Cela freine l’aigreur, mais ne rend pas le plat sûr : entre deux ébullitions, des bactéries repoussent et certaines laissent des toxines qui résistent au feu. Sans frigo, cuisinez pour un seul repas. Sinon, gardez le plat au-dessus de 63 °C ou dans une glacière pleine de glace."
  en: "It slows souring, but does not make the dish safe: between boilings, bacteria grow back and some leave toxins that survive heat. Without a fridge, cook for one meal. Otherwise hold the dish above 63 °C or in a cool box full of ice."

hot_car:
  questions:
    - Resté dans la voiture
    - J’ai laissé le plat dans la voiture
    - Viande restée dans la voiture
    - Poisson resté dans la voiture
    - Courses oubliées dans le coffre
    - Plat resté au soleil
    - I left the shopping in the boot
    - How long can raw chicken sit in a hot car?
    - It stood in the sun all afternoon
    - Food left in the sun
    - Salad stood in the sun, keep or chuck?
    - J’ai laissé le poisson dans la voiture
    - Meat left in the car overnight
  fr: Dans une voiture chaude ou au soleil, la limite est de 1 h pour la viande, le poisson, les laitages et les plats cuits ; par temps doux, 2 h. Au-delà, jetez-les, même s’ils paraissent bons. Pour le trajet, prenez une glacière avec de la glace.
  en: In a hot car or in the sun, the limit is 1 hour for meat, fish, dairy and cooked dishes; in mild weather, 2 hours. After that, throw them away, even if they seem fine. For the journey, take a cool box with ice.

spoiled_rice:
  questions:
    - Cooked rice smells funny
    - Cooked rice is slimy
    - Le riz cuit sent mauvais
    - Savoir si le riz est gâté
    - My rice smells sour
  fr: Jetez sans le goûter un riz cuit gluant ou qui sent l’aigre. Jetez-le aussi s’il a passé plus de 24 h au frigo ou traîné dehors, même sans odeur. Un riz cru se jette s’il est humide ou sent le moisi.
  en: Discard cooked rice that is slimy or smells sour, without tasting it. Discard it too after more than 24 hours in the fridge or if it sat out, even with no smell. Throw raw rice away if it is damp or musty.

spoiled_smoked_fish:
  questions:
    - Savoir si le poisson fumé est encore bon
    - Has my smoked fish gone bad?
    - How do I know smoked fish is old?
    - Le poisson séché sent mauvais
  fr: Il est bon s’il est ferme et sent seulement la fumée ou le poisson sec. Jetez-le s’il est poisseux, moisi, ou s’il sent l’ammoniaque ou le rance. Un poisson fumé encore moelleux ne tient que 3 jours au frigo.
  en: It is good if it is firm and smells only of smoke or dried fish. Discard it if it is tacky or mouldy, or smells of ammonia or rancid fat. Smoked fish that is still moist keeps for only 3 days in the fridge.

spoiled_prawns:
  questions:
    - Savoir si les crevettes sont encore bonnes
    - Have my prawns gone off?
    - Prawns smell of ammonia
    - Le crabe sent mauvais
    - Prawns smell sour
  fr: "Jetez des crustacés mous, gluants ou qui sentent l’ammoniaque : la cuisson n’y change rien. Frais, ils sont fermes et sentent la mer. Crus, ils tiennent 1 jour au frigo, pas plus."
  en: "Discard shellfish that is soft, slimy or smells of ammonia: cooking won’t help. When fresh, it is firm and smells of the sea. Raw, it keeps for only 1 day in the fridge."

sour_milk_safety:
  questions:
    - How do I know milk has gone off?
    - Is sour milk safe?
    - Milk smells sour
    - Le lait a tourné
    - Boire du lait qui a tourné
  fr: Jetez un lait qui a aigri ou caillé tout seul, et ne le mettez pas dans un gâteau. Ce n’est pas du lait caillé, qui se fait avec un lait sain et un ferment. Une fois ouvert, le lait tient 3 jours au frigo.
  en: Discard milk that has soured or curdled by itself, and don’t bake with it. It is not the same as cultured milk, which is made from sound milk and a starter. Once opened, milk keeps for 3 days in the fridge.

rancid_food:
  questions:
    - It smells rancid
    - Un goût rance
    - My egusi smells rancid
    - Arachides rances
    - Rancid nuts
    - Rancid butter
  fr: "Jetez : une odeur de peinture ou de vieux gras montre que la matière grasse s’est oxydée. Une bouchée ne rend pas malade, mais le goût gâche tout le plat et ne part pas à la cuisson. Gardez les produits gras bien fermés, au frais et à l’ombre."
  en: "Throw it away: a smell of paint or old fat means that the fat has oxidised. One mouthful won’t make you ill, but the taste spoils the whole dish and does not cook out. Keep fatty foods tightly closed, cool and in the dark."

musty_flour:
  questions:
    - Flour smells musty
    - Mealie meal smells musty
    - My garri is musty
    - It smells musty
    - La farine sent le renfermé
    - La farine a pris l’humidité
    - The bag of rice got wet
    - Le sac de riz a été mouillé
  fr: Jetez une farine ou des grains qui sentent le renfermé ou sont restés humides. Des moisissures ont pu y laisser des toxines, que ni le soleil, ni le tamis, ni la cuisson n’enlèvent. Ne les donnez pas non plus aux animaux.
  en: Discard flour or grain that smells musty or has stayed damp. Mould may have left toxins in it, which no sun-drying, sifting or cooking removes. Don’t feed it to animals either.

mould_cheese:
  questions:
    - Du moisi sur le fromage
    - Mould on cheddar
    - Cut the mould off cheese
  fr: Sur un fromage dur, retirez 3 cm autour et en dessous de la tache, sans y passer la lame. Un fromage frais, mou, râpé ou en tranches se jette en entier. La croûte blanche du camembert et les veines du bleu sont normales.
  en: On hard cheese, cut away 3 cm around and below the spot, keeping the blade out of it. Fresh, soft, grated or sliced cheese must be thrown away whole. The white rind of camembert and the veins in blue cheese are normal.

mould_dried_meat:
  questions:
    - White fuzz on my biltong
    - Mould on biltong
    - White powder on the meat, salt or mould?
    - Du moisi sur la viande séchée
    - Dépôt blanc sur le poisson séché
  fr: "Un dépôt sec et cristallin, qui fond dans une goutte d’eau, est du sel. Un duvet, des taches vertes ou noires ou une odeur de cave, c’est du moisi : jetez le morceau, car l’essuyer au vinaigre ne suffit pas. Dans le doute, jetez."
  en: "A dry, crystalline bloom that dissolves in a drop of water is salt. Fuzz, green or black spots or a cellar smell mean mould: discard the piece, as wiping it with vinegar is not enough. If in doubt, throw it away."

brine_film:
  questions:
    - Un voile blanc sur les citrons confits
    - Voile blanc sur la saumure
    - White film on top
    - White film on olives
    - Cloudy brine
  fr: "Sur une saumure, un voile blanc, fin et plat est en général une levure sans danger : retirez-le et gardez tout immergé, au frigo. Jetez le bocal si le voile est duveteux ou coloré, ou si le contenu est gluant ou sent mauvais. Sur un plat cuit, un voile blanc qui n’est pas du gras figé veut dire qu’il est gâté."
  en: "On brine, a thin, flat white film is usually a harmless yeast: skim it off and keep everything submerged, in the fridge. Discard the jar if the film is fuzzy or coloured, or the contents are slimy or smell bad. On a cooked dish, a white film that is not set fat means that it has spoiled."

swollen_pack:
  questions:
    - La barquette est gonflée
    - Barquette de poulet gonflée
    - Le sachet a gonflé
    - Brique de lait gonflée
    - The vacuum pack is puffy
    - The bag is puffy
    - Swollen packet
    - Swollen carton
  fr: "Jetez sans goûter une viande, un poisson, un lait ou un plat dont l’emballage a gonflé depuis l’achat : des microbes y produisent du gaz. Cela vaut même avant la date limite. Un emballage sous vide doit rester collé au produit."
  en: "Discard, without tasting, any meat, fish, milk or dish whose pack has swollen since you bought it: germs are making gas inside. That holds even before the use-by date. A vacuum pack should stay tight against the food."

soaking_too_long:
  questions:
    - Les pois chiches moussent et sentent fort après le trempage
    - Soaked beans smell sour
    - Beans soaked for too long
    - Haricots trempés trop longtemps
    - L’eau de trempage mousse
  fr: "Un peu d’écume est normal, mais jetez des légumes secs gluants ou qui sentent l’aigre : ils ont fermenté. Au-delà de 12 h, ou par forte chaleur, faites le trempage au frigo. Jetez toujours l’eau de trempage."
  en: "A little foam is normal, but discard pulses that are slimy or smell sour: they have fermented. For more than 12 hours, or in hot weather, soak them in the fridge. Always discard the soaking water."

old_frozen_food:
  questions:
    - In the freezer for two years
    - Meat in the freezer for a year
    - Frozen since Christmas
    - Congelé depuis un an
    - Poulet congelé depuis longtemps
    - Does frozen food expire?
    - Poulet congelé depuis un an, encore bon ?
  fr: "Resté gelé à -18 °C sans interruption, un aliment ne devient pas dangereux : il perd seulement du goût et se dessèche. Cuisinez-le plutôt en sauce. Jetez-le s’il a pu dégeler entre-temps ou s’il sent le rance une fois décongelé."
  en: "Food that stayed frozen at -18 °C throughout does not become unsafe: it only loses flavour and dries out. Use it in a stew. Discard it if it may have thawed in the meantime or smells rancid once defrosted."

melted_ice_cream:
  questions:
    - The ice cream refroze
    - Ice cream melted in a power cut
    - Refreeze melted ice cream
    - La crème glacée a fondu
    - Recongeler une glace fondue
  fr: Jetez une crème glacée qui a fondu, même si elle a repris au froid. Des bactéries s’y multiplient vite, et aucune cuisson ne viendra les tuer. De gros cristaux ou une forme affaissée montrent qu’elle a dégelé.
  en: Discard ice cream that has melted, even if it has frozen again. Bacteria multiply quickly in it, and no cooking will follow to kill them. Large crystals or a slumped shape show that it thawed.

meat_date:
  questions:
    - Chicken past its use by date
    - Meat a day past the date
    - Meat past sell by
    - Poulet après la DLC
    - Viande après la date limite
    - Viande hachée périmée d’un jour
    - Fish past its use by date
  fr: Après la date limite de consommation, jetez la viande, la volaille et le poisson, même s’ils sentent bon. Congelés avant cette date, ils restent utilisables. Si l’étiquette ne donne qu’une date de vente, cuisinez-les dans les 2 jours qui suivent l’achat.
  en: After the use-by date, discard meat, poultry and fish, even if they smell fine. If they were frozen before that date, they can still be used. If the label gives only a sell-by date, use them within 2 days of buying.

egg_date:
  questions:
    - Eggs past their date
    - The date on the eggs
    - Œufs périmés depuis une semaine
    - La date sur les œufs
  fr: Gardés au frigo et intacts, ils se mangent encore quelques jours après une date « de préférence », à condition d’être cuits à cœur. Cassez-les un par un dans un bol. Jetez ceux qui sentent, sont fêlés ou flottent dans l’eau.
  en: If they were refrigerated and are intact, they can be eaten for a few days after a best-before date, provided they are cooked through. Crack them one at a time into a bowl. Discard any that smell, are cracked or float in water.

tin_date:
  questions:
    - Boîte de conserve périmée
    - The date on the tins has passed
    - Expired tinned sardines
    - Expired tinned tomatoes
    - How long do unopened tins keep?
    - Conserver une boîte fermée
    - Tin past its best before date
  fr: Une conserve fermée et intacte reste sûre bien après sa date « de préférence » ; seul le goût baisse. Jetez-la si elle est bombée, fuit, est très rouillée ou gicle à l’ouverture. Une fois ouverte, elle ne tient que 3 jours au frigo.
  en: An unopened, undamaged tin stays safe well past its best-before date; only the flavour fades. Discard it if it bulges, leaks, is badly rusted or spurts when opened. Once opened, it keeps for only 3 days in the fridge.

dry_goods_date:
  questions:
    - Expired flour
    - Farine périmée
    - Paquet de pâtes périmé
    - Pâtes périmées depuis un an
    - Paquet de riz périmé
    - Expired bag of rice
    - Rice past its best before date
    - Flour past its best before date
  fr: Crus et gardés au sec, la farine, le riz et les pâtes se mangent encore après leur date « de préférence ». Jetez-les s’ils sentent le rance ou le moisi, ou s’ils ont pris l’humidité. Une fois cuits, le riz ne tient que 24 h au frigo et les pâtes 2 jours.
  en: Uncooked and kept dry, flour, rice and pasta can be eaten after their best-before date. Discard them if they smell rancid or musty, or have got damp. Once cooked, rice keeps for only 24 hours in the fridge and pasta for 2 days.
